import { ApiError } from '@karaoke/client/api';
import { formatNumber } from '@karaoke/client/format';
import type { Fault, ImportResult } from '@karaoke/domain/contract';
import { COLUMNS } from '@karaoke/domain/office/columns';
import { termIn, type Terms } from '@karaoke/domain/office/terms';
import { OFFICE, type SheetName } from '@karaoke/domain/office/vocabulary';
import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Loading } from '../../components/Loading';
import { FigureTiles } from '../../components/FigureTiles';
import { useLanguage } from '../../i18n';
import { LONG_CALL } from '../data';
import { Failure } from '../parts/Failure';
import { Hint } from '../parts/Screen';
import { useWords } from '../wording';
import { base64Of } from './files';

type Checked = ImportResult & { file: string };
type Preview = UseMutationResult<Checked, Error, File>;

const IMPORT = 'POST /office/csv/:sheet';
const COUNTS = ['added', 'changed', 'removed', 'moved', 'unchanged'] as const;
const BRANCHES_NAMED = 20;

export function usePreview(sheet: SheetName): Preview {
  return useMutation({
    async mutationFn(chosen: File) {
      if (chosen.size > OFFICE.maxFileBytes) throw new ApiError(IMPORT, 'too_large', 413);
      const file = await base64Of(chosen);
      return {
        file,
        ...(await api(IMPORT, { params: { sheet }, body: { file, preview: true }, ...LONG_CALL })),
      };
    },
  });
}

function Outcome({ result, applied }: { result: ImportResult; applied: boolean }): ReactNode {
  const t = useWords();
  const { branchIds, ignoredHeaders, removed } = result;
  const ids =
    branchIds.slice(0, BRANCHES_NAMED).join(t('comma')) + (branchIds.length > BRANCHES_NAMED ? '…' : '');
  const pending = branchIds.length > 0 ? 'csv.checked' : 'csv.same';
  return (
    <>
      <Alert severity={applied ? 'success' : 'info'}>{t(applied ? 'csv.applied' : pending)}</Alert>
      <FigureTiles figures={COUNTS.map((name) => [t(`csv.counts.${name}`), formatNumber(result[name])])} />
      {ids && <Hint>{t('csv.branches', { number: branchIds.length, ids })}</Hint>}
      {removed > 0 && !applied && (
        <Alert severity="warning">{t('csv.removal', { number: formatNumber(removed) })}</Alert>
      )}
      {ignoredHeaders.length > 0 && (
        <Alert severity="warning">{t('csv.ignored', { headers: ignoredHeaders.join(t('comma')) })}</Alert>
      )}
    </>
  );
}

/** Shows what a file would change, or what is wrong with it, before anything is saved. */
export function ImportDialog({ sheet, preview }: { sheet: SheetName; preview: Preview }): ReactNode {
  const [t, shell, language] = [useWords(), useTranslation().t, useLanguage()];
  const applying = useMutation({
    mutationFn: ({ file, version }: Checked) =>
      api(IMPORT, { params: { sheet }, body: { file, version }, ...LONG_CALL }),
  });
  const checked = preview.data;
  const canApply = checked && checked.branchIds.length > 0 && (applying.isIdle || applying.isPending);

  function describePlace({ kind, field = '', row, column, header, value }: Fault): string {
    const term = (COLUMNS[sheet] as Terms)[field];
    if (kind === 'missing_column' && term) return termIn(term, language);
    if (!column) return row ? t('csv.row', { row }) : '';
    return (
      t('csv.cell', { row, column }) +
      (header ? t('csv.header', { header }) : '') +
      (value ? t('csv.value', { value }) : '')
    );
  }

  return (
    <Dialog open fullWidth maxWidth="md" onClose={() => applying.isPending || preview.reset()}>
      <DialogTitle>
        {t('csv.title', { sheet: t(`csv.sheets.${sheet}`), file: preview.variables?.name })}
      </DialogTitle>
      <DialogContent tabIndex={0}>
        <Stack sx={{ gap: 2 }}>
          {preview.isPending && <Loading />}
          <Failure error={preview.error ?? applying.error} describePlace={describePlace} />
          {applying.error && <Hint>{t('csv.again')}</Hint>}
          {checked && !applying.error && (
            <Outcome result={applying.data ?? checked} applied={applying.isSuccess} />
          )}
        </Stack>
      </DialogContent>
      <DialogActions sx={{ p: 2 }}>
        <Button disabled={applying.isPending} onClick={preview.reset}>
          {shell(canApply ? 'cancel' : 'close')}
        </Button>
        {canApply && (
          <Button variant="contained" disabled={applying.isPending} onClick={() => applying.mutate(checked)}>
            {applying.isPending ? shell('saving') : t('csv.apply')}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}
