import { couponTitle } from '@karaoke/client/coupon-wording';
import { formatDateTime, formatYen } from '@karaoke/client/format';
import { colors } from '@karaoke/client/tokens';
import type { Bill } from '@karaoke/domain/contract';
import { groupCode } from '@karaoke/domain/input/codes';
import { formatPhone } from '@karaoke/domain/input/phone';
import { Box } from '@mui/material';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import { type Figure, Figures } from '../parts/Figures';
import { useWords } from '../wording';
import { describeRoom, describeRoomLine, paymentFigures } from '../wording/terms';
import { ReceiptPaper } from './ReceiptPaper';

function Block({ centred, children }: { centred?: boolean; children: ReactNode }): ReactNode {
  return (
    <Box
      sx={{
        py: '2mm',
        textAlign: centred ? 'center' : 'left',
        '&:not(:first-of-type)': { borderTop: '1px dashed' },
      }}
    >
      {children}
    </Box>
  );
}

function Claim({ bill: { claimUrl = '', claimCode = '', claimDeadline = '' } }: { bill: Bill }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  return (
    <Block centred>
      <strong>{t('receipt.claim')}</strong>
      <div>{t('receipt.claimHelp')}</div>
      <QRCodeSVG
        value={claimUrl}
        title={t('receipt.qr')}
        level="M"
        marginSize={4}
        fgColor={colors.qrInk}
        bgColor={colors.card}
        style={{ display: 'block', width: '44mm', height: '44mm', margin: 'auto' }}
      />
      <Box sx={{ font: '700 20px monospace' }}>{groupCode(claimCode)}</Box>
      <div>{t('receipt.deadline', { at: formatDateTime(claimDeadline, language) })}</div>
    </Block>
  );
}

/** A simplified qualified invoice, with the code that earns the party its points. */
export function Receipt({ bill, isCopy }: { bill: Bill; isCopy: boolean }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const { issuer, visitedAt } = bill;
  const mark = bill.voided ? t('receipt.void') : isCopy && t('receipt.copy');
  if (!issuer || !visitedAt) return null;
  return (
    <ReceiptPaper label={t('receipt.title')}>
      <Block centred>
        <Box sx={{ fontSize: 20, fontWeight: 800 }}>{t('receipt.title')}</Box>
        {mark && <Box sx={{ my: '1mm', border: 2, fontSize: 16, fontWeight: 800 }}>{mark}</Box>}
        <Box sx={{ fontSize: 14, fontWeight: 600 }}>
          {issuer.name} {issuer.branchName}
        </Box>
        <div>{issuer.branchAddress}</div>
        <div>TEL {formatPhone(issuer.branchPhone)}</div>
        {issuer.registrationNo && <div>{t('receipt.registration', { number: issuer.registrationNo })}</div>}
      </Block>
      <Block>
        <div>{formatDateTime(visitedAt, language)}</div>
        <div>
          {[
            bill.correctionOf && t('floor.correction'),
            bill.roomId && describeRoom(bill.roomId),
            t('guests', { count: bill.guests }),
            bill.memberPricing && t('charges.pricing.member'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </div>
      </Block>
      <Block>
        <Figures
          rows={[
            ...bill.roomLines.map((line): Figure => {
              const { label, detail } = describeRoomLine(line, bill);
              return [`${t('charges.room')} ${label}\n${detail}`, formatYen(line.yen)];
            }),
            ...bill.items.map(({ name, priceYen, quantity }): Figure => [
              quantity > 1 ? `${name}\n${formatYen(priceYen)} × ${quantity}` : name,
              formatYen(priceYen * quantity),
            ]),
            bill.manualDiscount && [t('charges.discount'), formatYen(-bill.manualDiscount.yen)],
            bill.coupon && [
              `${t('charges.coupon')} ${couponTitle(bill.coupon, language)}`,
              formatYen(-bill.coupon.yen),
            ],
          ]}
          main={[t('charges.total'), formatYen(bill.totalYen)]}
        />
        <Figures
          rows={[
            [t('receipt.taxable'), formatYen(bill.totalYen)],
            [t('receipt.tax'), formatYen(bill.taxYen)],
          ]}
        />
      </Block>
      <Block>
        <Figures rows={[...paymentFigures(bill), [t('receipt.share'), formatYen(bill.shareYen)]]} />
      </Block>
      {!bill.voided && <Claim bill={bill} />}
    </ReceiptPaper>
  );
}
