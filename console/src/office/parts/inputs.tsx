/** react-admin's inputs, outlined and labelled after their field. Numbers and times stay text until they are saved. */
import AddRounded from '@mui/icons-material/AddRounded';
import { Button, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import {
  ArrayInput,
  AutocompleteArrayInput,
  AutocompleteInput,
  BooleanInput,
  SelectInput,
  SimpleFormIterator,
  TextInput,
  type TextInputProps,
  useSimpleFormIterator,
} from 'react-admin';
import { Loaded } from '../../components/Loaded';
import { useChoices } from '../data';
import { useWords } from '../wording';
import { fieldLabel } from '../wording/values';

interface Props {
  source: string;
  label?: string;
  helperText?: string;
}

function useLook({
  source,
  label,
  helperText,
}: Props): Required<Pick<Props, 'source' | 'label'>> & { helperText: string | false; fullWidth: true } {
  const t = useWords();
  return { source, label: label ?? fieldLabel(t, source), helperText: helperText ?? false, fullWidth: true };
}

const OUTLINED = { variant: 'outlined', size: 'small', margin: 'none' } as const;

export function Text(props: Props & Omit<TextInputProps, keyof Props>): ReactNode {
  return <TextInput autoComplete="off" {...OUTLINED} {...props} {...useLook(props)} />;
}

export function Select({
  choices,
  emptyText,
  ...props
}: Props & { choices: { id: string | number; name: string }[]; emptyText?: string }): ReactNode {
  return (
    <SelectInput
      {...OUTLINED}
      {...useLook(props)}
      choices={choices}
      emptyText={emptyText}
      isRequired={!emptyText}
      sx={{
        minWidth: 156,
        '& .MuiInputLabel-root [aria-hidden], & legend [aria-hidden]': { display: 'none' },
      }}
    />
  );
}

export function Toggle(props: Props): ReactNode {
  return <BooleanInput {...useLook(props)} />;
}

/** Picks a branch or a coupon, or several, by typing part of its name. */
export function Picker({
  from,
  several,
  ...props
}: Props & { from: 'branches' | 'coupons'; several?: boolean }): ReactNode {
  const t = useWords();
  const shared = {
    ...OUTLINED,
    ...useLook(props),
    optionText: 'name',
    translateChoice: false,
    noOptionsText: t('noMatch'),
  };
  return (
    <Loaded query={useChoices(from)}>
      {(choices) =>
        several ? (
          <AutocompleteArrayInput {...shared} choices={choices} />
        ) : (
          <AutocompleteInput {...shared} choices={choices} />
        )
      }
    </Loaded>
  );
}

/** Inputs side by side. */
export function Row({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack direction={{ sm: 'row' }} sx={{ gap: 2, '& > *': { flex: 1 } }}>
      {children}
    </Stack>
  );
}

const rowsLook = {
  '& .RaSimpleFormIterator-action > span': { display: 'flex' },
  '& .RaSimpleFormIterator-line': { py: 1, border: 0, alignItems: 'center' },
  '& .RaSimpleFormIterator-index': { m: 0, width: 32, color: 'text.secondary' },
  '& .RaSimpleFormIterator-action': { m: 0, ml: 1, visibility: 'visible', display: 'flex' },
};

function AddRow(): ReactNode {
  const [t, { add }] = [useWords(), useSimpleFormIterator()];
  return (
    <Button startIcon={<AddRounded />} onClick={() => add()}>
      {t('addRow')}
    </Button>
  );
}

/** A list whose rows can be added and removed, and, if `ordered`, moved. */
export function Rows({
  source,
  ordered,
  children,
}: {
  source: string;
  ordered?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <ArrayInput source={source} label={false} helperText={false} margin="none">
      <SimpleFormIterator
        resource={source}
        addButton={<AddRow />}
        inline
        disableClear
        disableReordering={!ordered}
        getItemLabel={(index) => String(index + 1)}
        sx={rowsLook}
      >
        {children}
      </SimpleFormIterator>
    </ArrayInput>
  );
}
