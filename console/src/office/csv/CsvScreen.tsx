import { formatNumber } from '@karaoke/client/format';
import { OFFICE, type SheetName, SHEETS } from '@karaoke/domain/office/vocabulary';
import DownloadRounded from '@mui/icons-material/DownloadRounded';
import UploadRounded from '@mui/icons-material/UploadRounded';
import { Box, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { api } from '../../api';
import { Section } from '../../components/Section';
import { useLanguage } from '../../i18n';
import { LONG_CALL } from '../data';
import { Failure } from '../parts/Failure';
import { Hint, Screen } from '../parts/Screen';
import { useWords } from '../wording';
import { download } from './files';
import { ImportDialog, usePreview } from './ImportDialog';

function Sheet({ sheet, step }: { sheet: SheetName; step: number }): ReactNode {
  const [t, language] = [useWords(), useLanguage()];
  const chooser = useRef<HTMLInputElement>(null);
  const preview = usePreview(sheet);
  const exporting = useMutation({
    mutationFn: () => api('GET /office/csv/:sheet', { params: { sheet }, query: { language }, ...LONG_CALL }),
    onSuccess: download,
  });
  return (
    <Section title={`${step}. ${t(`csv.sheets.${sheet}`)}`}>
      <Stack direction="row" sx={{ gap: 1, pb: 1, alignItems: 'center' }}>
        <Box sx={{ flex: 1 }}>
          <Hint>{t(`csv.hints.${sheet}`)}</Hint>
        </Box>
        <Button
          variant="outlined"
          startIcon={<DownloadRounded />}
          disabled={exporting.isPending}
          onClick={() => exporting.mutate()}
        >
          {t('csv.export')}
        </Button>
        <Button variant="contained" startIcon={<UploadRounded />} onClick={() => chooser.current?.click()}>
          {t('csv.import')}
        </Button>
        <input
          ref={chooser}
          hidden
          type="file"
          accept=".csv,.tsv,.txt"
          onChange={({ target }) => {
            const file = target.files?.[0];
            if (file) preview.mutate(file);
            // So that the same file can be chosen again once it is mended.
            target.value = '';
          }}
        />
      </Stack>
      <Failure error={exporting.error} />
      {!preview.isIdle && <ImportDialog sheet={sheet} preview={preview} />}
    </Section>
  );
}

export function CsvScreen(): ReactNode {
  const t = useWords();
  return (
    <Screen title={t('screens.csv')} hint={t('csv.hint')}>
      {SHEETS.map((sheet, index) => (
        <Sheet key={sheet} sheet={sheet} step={index + 1} />
      ))}
      <Hint>
        {t('csv.limits', {
          megabytes: OFFICE.maxFileBytes / 2 ** 20,
          rows: formatNumber(OFFICE.maxFileRows),
        })}
      </Hint>
    </Screen>
  );
}
