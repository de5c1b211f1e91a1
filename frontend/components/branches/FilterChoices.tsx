import type { BranchFilter } from '@karaoke/domain/branch-search';
import type { Branch } from '@karaoke/domain/contract';
import { FACILITY_TERMS } from '@karaoke/domain/office/terms';
import { PREFECTURE_NAMES } from '@karaoke/domain/prefectures';
import { FACILITIES } from '@karaoke/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { prefectureText, termText } from '@/utils/branches/wording';
import { distinct } from '@/utils/distinct';
import { Button } from '../Button';
import { Pill } from '../Pills';
import { Section } from '../Section';
import { Text } from '../Text';
import { Wrap } from '../Wrap';

export interface ChoicesProps {
  /** Every branch, which the choices are drawn from. */
  branches: readonly Branch[];
  filter: BranchFilter;
  onChange: (changes: BranchFilter) => void;
}

export function AreaChoices({ branches, filter, onChange }: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  const areasIn = (prefecture: string): string[] =>
    distinct(branches.filter((branch) => branch.prefecture === prefecture).map(({ area }) => area));

  if (!filter.prefecture) {
    return (
      <Wrap role="group" aria-label={t('branches.prefecture')}>
        {PREFECTURE_NAMES.filter((prefecture) => areasIn(prefecture).length > 0).map((prefecture) => (
          <Pill
            key={prefecture}
            role="button"
            label={prefectureText(prefecture)}
            onPress={() => onChange({ prefecture })}
          />
        ))}
      </Wrap>
    );
  }
  return (
    <Section title={prefectureText(filter.prefecture)}>
      <Wrap>
        {areasIn(filter.prefecture).map((area) => (
          <Pill
            key={area}
            label={area}
            selected={area === filter.area}
            onPress={() => onChange({ area: area === filter.area ? undefined : area })}
          />
        ))}
      </Wrap>
      <Button
        kind="plain"
        compact
        label={t('branches.otherPrefecture')}
        onPress={() => onChange({ prefecture: undefined, area: undefined })}
      />
    </Section>
  );
}

export function MachineChoices({ branches, filter, onChange }: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  const models = distinct(branches.flatMap((branch) => branch.machineModels)).sort();
  return (
    <SeveralOf
      hint={t('branches.anyMachine')}
      options={models.map((value) => ({ value, label: value }))}
      chosen={filter.machine}
      onChange={(machine) => onChange({ machine })}
    />
  );
}

export function FacilityChoices({ filter, onChange }: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SeveralOf
      hint={t('branches.everyFacility')}
      options={FACILITIES.map((value) => ({ value, label: termText(FACILITY_TERMS[value]) }))}
      chosen={filter.facility}
      onChange={(facility) => onChange({ facility })}
    />
  );
}

interface SeveralOfProps {
  hint: string;
  options: { value: string; label: string }[];
  chosen?: readonly string[];
  onChange: (chosen: string[]) => void;
}

function SeveralOf({ hint, options, chosen = [], onChange }: SeveralOfProps): ReactElement {
  const toggle = (value: string): void =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <>
      <Text muted>{hint}</Text>
      <Wrap>
        {options.map(({ value, label }) => (
          <Pill key={value} label={label} selected={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </Wrap>
    </>
  );
}
