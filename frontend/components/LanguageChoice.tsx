import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setLanguage, useLanguage } from '@/store/language';
import { PillTabs } from './Pills';

// Each language is named in itself, so that it can be found from the other.
const OPTIONS = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  return (
    <PillTabs
      role="radio"
      label={t('common.language')}
      options={OPTIONS}
      value={useLanguage()}
      onChange={setLanguage}
    />
  );
}
