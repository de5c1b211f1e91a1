import { defineMessages } from './define';

export const card = defineMessages({
  ja: {
    title: '会員証',
    caption: 'メンバーズカード',
    qrLabel: '会員証のQRコード',
    holder: '{{name}} 様',
    memberNo: '会員番号',
    rotatesIn: 'あと{{seconds}}秒で更新',
    rotating: 'コードを更新しています…',
    savedAt: '{{time}} 時点のコード',
    mayBeExpired: '有効期限切れの可能性があります',
    hint: '受付やお会計の際に、スタッフにご提示ください。',
    spent: '{{branch}}で {{points}} を利用しました',
    spentNext: '残高は {{balance}} です。レシートを読み取ると、今回のポイントがたまります。',
    paid: '{{branch}}でのお会計が完了しました',
    paidNext: 'レシートを読み取ると、今回のポイントがたまります。',
    stuck: {
      maySpend: 'このコードで会員料金が適用されます。ポイントも、まだ少しの間ご利用いただけます。',
      pricingOnly:
        'このコードで会員料金が適用されます。ポイントを使うには、電波の届く場所でもう一度表示してください。',
      mayBeExpired:
        '24時間以上更新されていません。読み取れない場合は、会員番号をお伝えいただくと会員料金になります。',
      noCode: 'コードを表示できない間も、会員番号をお伝えいただくと会員料金になります。',
    },
  },
  en: {
    title: 'Member Card',
    caption: 'Member card',
    qrLabel: 'QR code of your member card',
    holder: '{{name}}',
    memberNo: 'Member number',
    rotatesIn: 'New code in {{seconds}} s',
    rotating: 'Getting a new code…',
    savedAt: 'Code from {{time}}',
    mayBeExpired: 'This code may be expired',
    hint: 'Show this to staff when you arrive or pay.',
    spent: '{{points}} used at {{branch}}',
    spentNext: 'Your balance is now {{balance}}. Scan the receipt to earn points for this visit.',
    paid: 'Bill paid at {{branch}}',
    paidNext: 'Scan the receipt to earn points for this visit.',
    stuck: {
      maySpend: 'This code still gives member prices, and can spend points for a moment longer.',
      pricingOnly:
        'This code still gives member prices. To spend points, find a signal and show the card again.',
      mayBeExpired:
        'It is over 24 hours old. If it is refused, tell staff your member number for member prices.',
      noCode: 'Without a code, tell staff your member number for member prices.',
    },
  },
});
