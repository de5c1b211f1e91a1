import LogoutRounded from '@mui/icons-material/LogoutRounded';
import { Button, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../session/sign-out';
import { LanguageSwitch } from './LanguageSwitch';

/** The right end of a header. */
export function AccountControls(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack direction="row" sx={{ flexShrink: 0 }}>
      <LanguageSwitch />
      <Button color="inherit" startIcon={<LogoutRounded />} onClick={signOut}>
        {t('signOut')}
      </Button>
    </Stack>
  );
}
