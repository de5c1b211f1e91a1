import type { Branch } from './contract/branches';
import { searchKey } from './input/text';
import { PREFECTURES, type Prefecture } from './prefectures';

export interface BranchFilter {
  prefecture?: string;
  area?: string;
  q?: string;
  machine?: readonly string[];
  facility?: readonly string[];
}

/** A prefecture answers to its name with or without 都, 府 or 県, and to its English name. */
function prefectureKeys(prefecture: string): string[] {
  const english: string | undefined = PREFECTURES[prefecture as Prefecture];
  return [prefecture, prefecture.replace(/[都府県]$/, ''), searchKey(english ?? prefecture)];
}

interface BranchKeys {
  prefectures: string[];
  area: string;
  text: string;
  machines: string[];
  facilities: string[];
}

const keysByBranch = new WeakMap<Branch, BranchKeys>();

function keysOf(branch: Branch): BranchKeys {
  const known = keysByBranch.get(branch);
  if (known) return known;
  const prefectures = prefectureKeys(branch.prefecture);
  const keys = {
    prefectures,
    area: searchKey(branch.area),
    text: searchKey([branch.name, branch.area, branch.address, branch.id, ...prefectures].join('/')),
    machines: branch.machineModels.map(searchKey),
    facilities: branch.facilities.map(searchKey),
  };
  keysByBranch.set(branch, keys);
  return keys;
}

/** Any of the machines, all of the facilities, and every word of `q`. */
export function searchBranches<B extends Branch>(branches: readonly B[], filter: BranchFilter): B[] {
  const prefecture = searchKey(filter.prefecture ?? '');
  const area = searchKey(filter.area ?? '');
  const words = (filter.q ?? '').split(/\s+/).map(searchKey);
  const machines = (filter.machine ?? []).map(searchKey);
  const facilities = (filter.facility ?? []).map(searchKey);
  return branches.filter((branch) => {
    const keys = keysOf(branch);
    return (
      (!prefecture || keys.prefectures.includes(prefecture)) &&
      (!area || keys.area === area) &&
      words.every((word) => keys.text.includes(word)) &&
      (machines.length === 0 || machines.some((machine) => keys.machines.includes(machine))) &&
      facilities.every((facility) => keys.facilities.includes(facility))
    );
  });
}
