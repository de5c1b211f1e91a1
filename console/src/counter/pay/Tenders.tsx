import { formatYen } from '@karaoke/client/format';
import { colors, fontSizes, MIN_TOUCH_SIZE } from '@karaoke/client/tokens';
import { type Tender, TENDERS } from '@karaoke/domain/vocabulary';
import { Box, Button, Stack, ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useWords } from '../wording';
import { AmountField } from './AmountField';
import { amountIn, type Draft, likelyCash, type Plan } from './plan';

interface Props {
  plan: Plan;
  draft: Draft;
  onChange: (change: Partial<Draft>) => void;
}

const toggle = {
  height: MIN_TOUCH_SIZE,
  color: colors.text,
  bgcolor: colors.card,
  borderColor: colors.inputBorder,
  whiteSpace: 'nowrap',
  '&.Mui-selected, &.Mui-selected:hover': { bgcolor: colors.text, color: colors.onDark },
};

function Cash({ plan, draft, onChange }: Props): ReactNode {
  const t = useWords();
  return (
    <Stack direction="row" sx={{ gap: 0.75, alignItems: 'center' }}>
      <AmountField
        label={t('pay.cashReceived')}
        placeholder={String(plan.cashDueYen)}
        value={draft.cashReceived}
        onChange={(cashReceived) => onChange({ cashReceived })}
        error={plan.problem === 'cash_too_little' || amountIn(draft.cashReceived) === null}
        sx={{ width: 116, flexShrink: 0 }}
      />
      {likelyCash(plan.cashDueYen).map((yen) => (
        <Button
          key={yen}
          variant="outlined"
          onClick={() => onChange({ cashReceived: String(yen) })}
          sx={{ px: 0.75, flexShrink: 0 }}
        >
          {formatYen(yen)}
        </Button>
      ))}
      <Box role="group" aria-label={t('pay.change')} sx={{ ml: 'auto', textAlign: 'right' }}>
        <Typography variant="caption" component="p" color="textSecondary" sx={{ lineHeight: 1.2 }}>
          {t('pay.change')}
        </Typography>
        <Typography color="success" sx={{ fontSize: fontSizes.title, fontWeight: 800, lineHeight: 1.2 }}>
          {formatYen(plan.changeYen)}
        </Typography>
      </Box>
    </Stack>
  );
}

/** How the rest is paid, or on a corrected copy refunded. */
export function Tenders({ plan, draft, onChange }: Props): ReactNode {
  const t = useWords();
  const { otherTenders } = draft;
  const collects = plan.toCollectYen > 0;
  return (
    <>
      <Stack direction="row" sx={{ gap: 1 }}>
        <ToggleButtonGroup
          exclusive
          fullWidth
          aria-label={t('pay.tender')}
          value={draft.tender}
          onChange={(_, tender: Tender | null) => tender && onChange({ tender })}
        >
          {TENDERS.map((tender) => (
            <ToggleButton key={tender} value={tender} sx={toggle}>
              {t(`tenders.${tender}`)}
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
        {collects && (
          <ToggleButton
            value="mix"
            selected={otherTenders !== null}
            onChange={() => onChange({ otherTenders: otherTenders ? null : {} })}
            sx={{ ...toggle, minWidth: 72 }}
          >
            {t('pay.mix')}
          </ToggleButton>
        )}
      </Stack>
      {collects && otherTenders && (
        <Stack direction="row" sx={{ gap: 1, pt: 0.5 }}>
          {TENDERS.map((tender) =>
            tender === draft.tender ? (
              <Box key={tender} sx={{ flex: 1 }}>
                <Typography variant="caption" component="p" color="textSecondary">
                  {t('pay.rest', { tender: t(`tenders.${tender}`) })}
                </Typography>
                <Typography sx={{ fontWeight: 600 }}>{formatYen(plan.restYen)}</Typography>
              </Box>
            ) : (
              <AmountField
                key={tender}
                label={t(`tenders.${tender}`)}
                placeholder="0"
                value={otherTenders[tender] ?? ''}
                onChange={(typed) => onChange({ otherTenders: { ...otherTenders, [tender]: typed } })}
                error={amountIn(otherTenders[tender] ?? '') === null}
                sx={{ flex: 1 }}
              />
            ),
          )}
        </Stack>
      )}
      {plan.takesCash && <Cash plan={plan} draft={draft} onChange={onChange} />}
    </>
  );
}
