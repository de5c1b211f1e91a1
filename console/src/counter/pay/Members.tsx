import { formatNumber } from '@karaoke/client/format';
import type { Bill, BillMember } from '@karaoke/domain/contract';
import CloseRounded from '@mui/icons-material/CloseRounded';
import { Alert, Box, Button, IconButton, Stack, Typography } from '@mui/material';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { KEYS, useShortcut } from '../keyboard';
import { KeyHint } from '../parts/KeyHint';
import { Lines } from '../parts/Line';
import { Pill } from '../parts/Pill';
import { clearVerdict, useVerdict } from '../scan/verdict';
import { useWords } from '../wording';
import { describeRefusal } from '../wording/refusals';
import { useBillWrite, useIsWriting } from '../writes';
import { AmountField } from './AmountField';
import type { Draft, PointsEntry, Share } from './plan';

interface RowProps {
  share: Share;
  entry: PointsEntry | undefined;
  justScanned: boolean;
  hasShortcut: boolean;
  onEntry: (entry: PointsEntry) => void;
  onRemove: () => void;
}

function allOf(member: BillMember): PointsEntry {
  return { upTo: member.spendablePoints };
}

function MemberRow({
  share: { member, points, problem },
  entry = '',
  justScanned,
  hasShortcut,
  onEntry,
  onRemove,
}: RowProps): ReactNode {
  const t = useWords();
  const shell = useTranslation().t;
  const name = member.displayName;
  const most = formatNumber(member.spendablePoints);
  const standing =
    member.pointBalance === undefined
      ? t('points.carried', { most })
      : t('points.balance', { points: formatNumber(member.pointBalance) });
  const row = useRef<HTMLLIElement>(null);
  useEffect(() => {
    if (justScanned) row.current?.scrollIntoView({ block: 'nearest' });
  }, [justScanned]);
  return (
    <Box component="li" ref={row} aria-label={name} sx={{ display: 'block', pb: 1 }}>
      <Stack direction="row" sx={{ gap: 1, alignItems: 'center' }}>
        <Typography noWrap title={name} sx={{ fontWeight: 600 }}>
          {name}
        </Typography>
        <Pill tone="notice" label={shell(`ranks.${member.rankId}`)} />
        <Typography variant="body2" color="textSecondary" sx={{ ml: 'auto', whiteSpace: 'nowrap' }}>
          {member.canSpend ? standing : t('points.pricingOnly')}
        </Typography>
        <IconButton edge="end" aria-label={t('points.remove', { name })} onClick={onRemove}>
          <CloseRounded fontSize="small" />
        </IconButton>
      </Stack>
      {problem === 'scan_again' && (
        <Alert
          severity="error"
          icon={false}
          sx={{ py: 0 }}
          action={
            <Button color="inherit" onClick={() => onEntry('')}>
              {t('points.goWithout')}
            </Button>
          }
        >
          {t('points.problem.scan_again')}
        </Alert>
      )}
      {member.canSpend && (member.spendablePoints > 0 || entry !== '') && (
        <Stack direction="row" sx={{ gap: 1, alignItems: 'flex-start' }}>
          <AmountField
            label={t('points.label')}
            name={t('points.labelFor', { name })}
            placeholder="0"
            value={typeof entry === 'string' ? entry : String(points)}
            onChange={onEntry}
            error={problem !== null}
            helperText={problem && t(`points.problem.${problem}`, { most })}
            sx={{ flex: 1 }}
          />
          <Button
            variant="outlined"
            aria-keyshortcuts={hasShortcut ? KEYS.useAll : undefined}
            onClick={() => onEntry(allOf(member))}
            sx={{ minWidth: 136 }}
          >
            {t('points.useAll')}
            {hasShortcut && <KeyHint name={KEYS.useAll} />}
          </Button>
        </Stack>
      )}
    </Box>
  );
}

interface Props {
  bill: Bill;
  shares: Share[];
  entries: Draft['points'];
  onEntries: (entries: Draft['points']) => void;
}

export function Members({ bill, shares, entries, onEntries }: Props): ReactNode {
  const t = useWords();
  const write = useBillWrite();
  const writing = useIsWriting();
  const enter = ({ memberNo }: BillMember, entry: PointsEntry): void =>
    onEntries({ ...entries, [memberNo]: entry });

  // The key spends for the member who was scanned last, and never falls back to someone else's points.
  const scanned = useVerdict(
    ({ verdict }) => verdict && ('bill' in verdict ? verdict.bill.scan.memberNo : ''),
  );
  const spenders = bill.members.filter((member) => member.spendablePoints > 0);
  const inFront = spenders.find(({ memberNo }) =>
    scanned === null ? spenders.length === 1 : memberNo === scanned,
  );
  useShortcut(KEYS.useAll, () => inFront && !writing && enter(inFront, allOf(inFront)));

  const remove = (member: BillMember): void =>
    write.mutate(
      () =>
        api('DELETE /counter/bills/:id/members/:memberNo', {
          params: { id: bill.id, memberNo: member.memberNo },
        }),
      {
        onSuccess: () => {
          enter(member, '');
          clearVerdict();
        },
      },
    );

  return (
    <>
      <Typography variant="h2">{t('points.title')}</Typography>
      {shares.length === 0 && (
        <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
          {t('points.nobody')}
        </Typography>
      )}
      {write.error && <Alert severity="error">{describeRefusal(write.error)}</Alert>}
      <Lines>
        {shares.map((share) => (
          <MemberRow
            key={share.member.memberNo}
            share={share}
            entry={entries[share.member.memberNo]}
            justScanned={share.member.memberNo === scanned}
            hasShortcut={share.member === inFront}
            onEntry={(entry) => enter(share.member, entry)}
            onRemove={() => remove(share.member)}
          />
        ))}
      </Lines>
    </>
  );
}
