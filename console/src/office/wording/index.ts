import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { addWording } from '../../i18n';
import * as catalog from './texts/catalog';
import * as common from './texts/common';
import * as csv from './texts/csv';
import * as faults from './texts/faults';
import * as fields from './texts/fields';
import * as people from './texts/people';

const ja = { ...common.ja, ...fields.ja, ...faults.ja, ...catalog.ja, ...csv.ja, ...people.ja };
const en = { ...common.en, ...fields.en, ...faults.en, ...catalog.en, ...csv.en, ...people.en };

declare module '../../i18n/wording' {
  interface Namespaces {
    office: typeof ja;
  }
}

addWording('office', { ja, en });

export type Words = TFunction<'office'>;

export function useWords(): Words {
  return useTranslation('office').t;
}
