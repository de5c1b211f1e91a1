import { defineMessages } from './define';

export const rank = defineMessages({
  ja: {
    title: '会員ランク',
    member: '{{rank}}会員',
    lastYear: '直近12か月の獲得ポイント',
    toNext: '{{rank}}まであと {{points}}',
    atTop: '最高ランクです',
    falls: '今後ポイントの獲得がない場合、{{date}}に{{rank}}になります。',
    yours: '現在のランク',
    from: '{{points}} 以上',
    fromJoining: 'ご入会時から',
    earns: '100円ごとに{{multiplier}}ポイント',
    memberPrices: 'いつでも会員料金',
    perk: 'クーポン「{{title}}」',
    rule: 'ランクは、直近12か月に獲得したポイントで決まります。ポイントを使ってもランクは下がりません。',
  },
  en: {
    title: 'Rank',
    member: '{{rank}} member',
    lastYear: 'Earned in the last 12 months',
    toNext: '{{points}} to {{rank}}',
    atTop: 'You hold the top rank',
    falls: 'Unless you earn more, you go back to {{rank}} on {{date}}.',
    yours: 'Your rank',
    from: 'From {{points}}',
    fromJoining: 'From day one',
    earns: '{{multiplier}} points for every ¥100',
    memberPrices: 'Member prices at any hour',
    perk: 'Coupon: {{title}}',
    rule: 'Your rank follows the points that you earned in the last 12 months. Spending points never lowers it.',
  },
});
