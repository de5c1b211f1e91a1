import { SettingsInput } from '@karaoke/domain/contract';
import type { ReactNode } from 'react';
import { Text, Toggle } from '../parts/inputs';
import { useWords } from '../wording';
import { ChainScreen } from './ChainScreen';

export function SettingsScreen(): ReactNode {
  const t = useWords();
  return (
    <ChainScreen subject="settings" schema={SettingsInput}>
      <Text source="name" label={t('settings.name')} />
      <Text source="registrationNo" helperText={t('expected.registrationNo')} />
      <Toggle source="limitClaims" helperText={t('settings.limitHint')} />
    </ChainScreen>
  );
}
