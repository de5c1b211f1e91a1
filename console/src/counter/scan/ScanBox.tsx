import { parseScan } from '@karaoke/domain/input/codes';
import QrCodeScannerRounded from '@mui/icons-material/QrCodeScannerRounded';
import { InputAdornment, TextField } from '@mui/material';
import { type ReactNode, useEffect, useState } from 'react';
import { useLocation } from 'react-router';
import { KEYS, useEnter, useScreenKeys, useShortcut } from '../keyboard';
import { KeyHint } from '../parts/KeyHint';
import { useWords } from '../wording';
import { focusScanBox, SCAN_BOX_ID, typeInScanBox } from './focus';

/** Always ready: whatever is typed outside a field lands here, so staff never aim before they scan. */
export function ScanBox({ onCode }: { onCode: (typed: string) => void }): ReactNode {
  const t = useWords();
  const { pathname } = useLocation();
  const [typed, setTyped] = useState('');

  useEffect(focusScanBox, [pathname]);
  useShortcut(KEYS.scan, focusScanBox);
  useScreenKeys(({ key, target }) => {
    if (!/^\S$/.test(key) || target instanceof HTMLInputElement) return;
    // Digits left behind by an interrupted entry would spoil the code that starts now.
    setTyped('');
    focusScanBox();
  });

  const enter = useEnter(({ value }, committing) => {
    if (!value.trim() || (committing && !parseScan(value))) return;
    setTyped('');
    onCode(value);
  });

  return (
    <TextField
      {...enter}
      id={SCAN_BOX_ID}
      label={t('scan.label')}
      placeholder={t('scan.placeholder')}
      value={typed}
      onChange={({ target }) => setTyped(target.value)}
      onClick={typeInScanBox}
      onBlur={({ target }) => (target.inputMode = 'none')}
      autoComplete="off"
      sx={{ width: 270 }}
      slotProps={{
        // Until the box is touched, a tablet's keyboard stays down and the screen stays whole.
        htmlInput: { inputMode: 'none', enterKeyHint: 'go', 'aria-keyshortcuts': KEYS.scan },
        input: {
          startAdornment: (
            <InputAdornment position="start">
              <QrCodeScannerRounded color="primary" />
            </InputAdornment>
          ),
          endAdornment: <KeyHint name={KEYS.scan} />,
        },
      }}
    />
  );
}
