import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { addWording, i18n } from '../../i18n';
import * as bill from './texts/bill';
import * as desk from './texts/desk';
import * as payment from './texts/payment';
import * as refusals from './texts/refusals';
import * as scan from './texts/scan';

const ja = { ...desk.ja, ...scan.ja, ...bill.ja, ...payment.ja, ...refusals.ja };
const en = { ...desk.en, ...scan.en, ...bill.en, ...payment.en, ...refusals.en };

declare module '../../i18n/wording' {
  interface Namespaces {
    counter: typeof ja;
  }
}

addWording('counter', { ja, en });

export function useWords(): TFunction<'counter'> {
  return useTranslation('counter').t;
}

/** For the functions that word a record. The component that calls them also calls `useWords`, and so redraws. */
export const words = i18n.getFixedT(null, 'counter');
