import type { PriceRow } from '../contract/branches';
import { searchKey } from '../input/text';
import { PREFECTURE_NAMES, PREFECTURES } from '../prefectures';
import type { DayType, Facility, Language } from '../vocabulary';

/** How a value is written in each language, then other spellings that are understood. */
export type Term = readonly [ja: string, en: string, ...others: string[]];
export type Terms<Key extends string = string> = Record<Key, Term>;

export const DAY_TYPE_TERMS: Terms<DayType> = {
  weekday: ['平日', 'Weekday'],
  weekend: ['週末', 'Weekend', '土日'],
  holiday: ['祝日', 'Holiday'],
};

export const UNIT_TERMS: Terms<PriceRow['unit']> = {
  per30min: ['30分ごと', 'Per 30 min', '30分', '30分毎', '30 min'],
  freeTime: ['フリータイム', 'Free time'],
};

export const FACILITY_TERMS: Terms<Facility> = {
  wifi: ['Wi-Fi', 'Wi-Fi'],
  drinkBar: ['ドリンクバー', 'Drink bar'],
  partyRoom: ['パーティールーム', 'Party room'],
  kidsRoom: ['キッズルーム', 'Kids room'],
  parking: ['駐車場', 'Parking'],
  barrierFree: ['バリアフリー', 'Step-free access'],
  nonSmoking: ['禁煙ルーム', 'Non-smoking', '禁煙'],
  projector: ['プロジェクター', 'Projector'],
  darts: ['ダーツ', 'Darts'],
};

export const YES_NO_TERMS: Terms<'true' | 'false'> = {
  true: ['はい', 'Yes', 'y', '1', '○', '〇'],
  false: ['いいえ', 'No', 'n', '0', '×'],
};

export const PREFECTURE_TERMS: Terms = Object.fromEntries(
  PREFECTURE_NAMES.map((name) => [name, [name, PREFECTURES[name], name.replace(/[都府県]$/, '')]]),
);

export function termIn([ja, en]: Term, language: Language): string {
  return language === 'ja' ? ja : en;
}

/** Finds the key that a text stands for, whatever its width, case, spacing or punctuation. */
export function termReader<Key extends string>(terms: Terms<Key>): (typed: string) => Key | undefined {
  const plain = (typed: string): string => searchKey(typed).replace(/[_\-・*'’]|\((円|税込|yen|¥)\)/g, '');
  const keys = new Map(
    (Object.keys(terms) as Key[]).flatMap((key) => [key, ...terms[key]].map((each) => [plain(each), key])),
  );
  return (typed) => keys.get(plain(typed));
}
