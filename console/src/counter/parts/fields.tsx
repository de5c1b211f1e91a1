import { formatNumber } from '@karaoke/client/format';
import { parseWholeNumber } from '@karaoke/domain/input/number';
import AddRounded from '@mui/icons-material/AddRounded';
import RemoveRounded from '@mui/icons-material/RemoveRounded';
import { IconButton, TextField, type TextFieldProps } from '@mui/material';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWords } from '../wording';

type FieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'name' | 'variant'> & {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  optional?: boolean;
  /** Answers with what is wrong, if anything. It is not asked about an empty field. */
  check?: (typed: string, values: Values) => string | undefined;
};

/** Every field holds the text as typed, so that a slip is shown back rather than dropped. */
export function Field<Values extends FieldValues>({
  control,
  name,
  optional,
  check,
  helperText,
  ...props
}: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const validate = (typed: string, values: Values): string | undefined => {
    if (typed.trim()) return check?.(typed, values);
    return optional ? undefined : t('required');
  };
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      autoComplete="off"
      {...props}
      {...field}
      inputRef={ref}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? helperText}
    />
  );
}

type NumberProps<Values extends FieldValues> = FieldProps<Values> & {
  min: number;
  max: number;
  /** Adds minus and plus buttons; the arrow keys do the same. */
  step?: number;
};

export function NumberField<Values extends FieldValues>({
  min,
  max,
  step,
  ...props
}: NumberProps<Values>): ReactNode {
  const t = useWords();
  const { field } = useController({ control: props.control, name: props.name });
  const check = (typed: string): string | undefined => {
    const number = parseWholeNumber(typed) ?? -1;
    if (number >= min && number <= max) return undefined;
    return t('wholeNumber', { min: formatNumber(min), max: formatNumber(max) });
  };
  const move = (steps: number): void => {
    const moved = (parseWholeNumber(field.value) ?? min) + steps * (step ?? 0);
    field.onChange(String(Math.min(max, Math.max(min, moved))));
  };
  const stepper = {
    sx: { px: 0.5 },
    startAdornment: (
      <IconButton
        color="primary"
        tabIndex={-1}
        aria-label={t('less', { what: props.label })}
        onClick={() => move(-1)}
      >
        <RemoveRounded />
      </IconButton>
    ),
    endAdornment: (
      <IconButton
        color="primary"
        tabIndex={-1}
        aria-label={t('more', { what: props.label })}
        onClick={() => move(1)}
      >
        <AddRounded />
      </IconButton>
    ),
  };
  return (
    <Field
      {...props}
      check={check}
      onFocus={({ target }) => target instanceof HTMLInputElement && target.select()}
      onKeyDown={({ key }) => step && /^Arrow(Up|Down)$/.test(key) && move(key === 'ArrowUp' ? 1 : -1)}
      slotProps={{
        htmlInput: {
          inputMode: 'numeric',
          style: step ? { textAlign: 'center', fontWeight: 600 } : undefined,
        },
        input: step ? stepper : undefined,
      }}
    />
  );
}

/** The value of a `NumberField` that has passed its check. */
export function numberIn(typed: string): number {
  return parseWholeNumber(typed) ?? 0;
}
