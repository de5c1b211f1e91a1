import type { Change, LogLine } from '@karaoke/domain/contract';
import { Button } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useWords, type Words } from '../wording';
import { fieldLabel, showValue } from '../wording/values';

const SHOWN_AT_FIRST = 3;

function describeChange(t: Words, { field, key, from, to }: Change, isEdit: boolean): string {
  const [was, is] = [showValue(t, field, from), showValue(t, field, to)];
  if (field === 'password') return t('log.passwordChanged');
  if (field === 'order') return t('log.reordered', { list: fieldLabel(t, String(to)) });
  const label = fieldLabel(t, field) + t('colon');
  if (!isEdit) return label + (to === null ? was : is);
  if (key === undefined || (from && to)) return `${label}${was} → ${is}`;
  return label + (to ? t('log.added', { row: is }) : t('log.removed', { row: was }));
}

export function LineDetails({ line: { reason, details, changes } }: { line: LogLine }): ReactNode {
  const t = useWords();
  const [open, setOpen] = useState(false);
  // Only a record that is made or deleted has its id or login among the changes.
  const isEdit = !changes.some(({ field }) => field === 'id' || field === 'login');
  const texts = [
    ...Object.entries({ ...details, ...(reason && { reason }) }).map(
      ([field, value]) => fieldLabel(t, field) + t('colon') + showValue(t, field, value),
    ),
    ...changes.map((change) => describeChange(t, change, isEdit)),
  ];
  const shown = open ? texts : texts.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((text, index) => (
        <div key={index}>{text}</div>
      ))}
      {shown.length < texts.length && (
        <Button size="small" onClick={() => setOpen(true)} sx={{ ml: -0.5 }}>
          {t('log.showAll', { number: texts.length })}
        </Button>
      )}
    </>
  );
}
