import LanguageRounded from '@mui/icons-material/LanguageRounded';
import { Button } from '@mui/material';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, useLanguage } from '../i18n';

/** Names the other language in that language, for whoever cannot read the current one. */
export function LanguageSwitch(): ReactNode {
  const { t } = useTranslation();
  const other = useLanguage() === 'ja' ? 'en' : 'ja';
  return (
    <Button
      color="inherit"
      lang={other}
      startIcon={<LanguageRounded />}
      onClick={() => chooseLanguage(other)}
    >
      {t('languageName', { lng: other })}
    </Button>
  );
}
