import { colors } from '@karaoke/client/tokens';
import { TextField, type TextFieldProps } from '@mui/material';
import { type ReactNode, useRef } from 'react';
import { useEnter } from '../keyboard';
import { focusScanBox } from '../scan/focus';
import { takeStrayScan } from '../scan/stray-scan';
import { useScan } from '../scan/useScan';

export const PAY_BUTTON_ID = 'pay-button';

type Props = Omit<TextFieldProps, 'variant' | 'onChange'> & {
  value: string;
  onChange: (typed: string) => void;
  /** The field's name where its label alone would not tell it from its neighbours. */
  name?: string;
};

/** Enter moves on to Pay and never pays, and a card read while the cursor is here is still a scan. */
export function AmountField({ onChange, name, ...props }: Props): ReactNode {
  const scan = useScan();
  // Arriving by Tab selects the amount, and a reader would then type over it.
  const onArrival = useRef('');
  const enter = useEnter(({ value, selectionStart }, committing) => {
    const stray = takeStrayScan(value, selectionStart ?? value.length);
    if (stray) {
      onChange(stray.rest || onArrival.current);
      scan(stray.code);
      focusScanBox();
    } else if (!committing) document.getElementById(PAY_BUTTON_ID)?.focus();
  });
  return (
    <TextField
      {...props}
      {...enter}
      size="small"
      autoComplete="off"
      onFocus={() => (onArrival.current = props.value)}
      onChange={({ target: { value } }) => {
        if (!value) onArrival.current = '';
        onChange(value);
      }}
      slotProps={{
        inputLabel: { shrink: true },
        input: { sx: { bgcolor: colors.card } },
        htmlInput: {
          inputMode: 'numeric',
          'aria-label': name,
          style: { height: 27, textAlign: 'right', fontWeight: 600 },
        },
      }}
    />
  );
}
