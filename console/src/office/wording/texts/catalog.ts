import type { Wording } from '../../../i18n/wording';

export const ja = {
  branches: {
    add: '店舗を追加',
    addHint: '基本情報と営業時間だけでも保存できます。料金表とルームを登録すると、アプリに表示されます。',
    empty: '店舗はまだありません。「店舗を追加」または「CSV入出力」から登録してください。',
    name: '店舗名',
    roomName: 'ルーム名',
    itemName: '商品名',
    listed: '公開中',
    needsPrices: '料金表なし',
    needsRooms: 'ルームなし',
    hints: {
      hours:
        '行のない曜日は定休日です。閉店が開店以前の時刻なら翌日の閉店、同じ時刻なら24時間営業になります。',
      prices:
        '1名あたりの税込料金です。平日・週末・祝日のそれぞれで、30分料金が営業時間を隙間も重なりもなく覆うようにしてください。',
      rooms: '予約やご利用中のお客様がいるルームは、削除や名前の変更ができません。',
      menu: '価格は税込です。アプリとフロントにはこの順で表示されます。',
    },
  },
  coupons: {
    add: 'クーポンを追加',
    empty: 'クーポンはまだありません。「クーポンを追加」から登録してください。',
    hint: '開始日から対象の会員全員に配布されます。ランク特典にする場合は、開始日より前に「ランクと特典」で設定してください。',
    yen: '金額（円）',
    percent: '割合（%）',
    everywhere: '全店舗',
    anyRank: 'すべての会員',
    coming: '開始前',
    running: '配布中',
    ended: '終了',
  },
  ranks: {
    hint: 'ランクは直近12か月の獲得ポイントで決まり、変更はすぐに全会員に反映されます。特典は、ポイントの獲得でランクが上がったときに配布されます。',
  },
  holidays: {
    hint: '年末年始やお盆など、全店舗で祝日料金にする日です。国民の祝日は登録しなくても適用されます。',
  },
  settings: {
    hint: 'チェーン名と登録番号は、これから発行するレシートに印字されます。',
    name: 'チェーン名',
    limitHint: '制限しない場合、レシートの写真があれば何人でもポイントを受け取れます。',
    missing: 'レシートに印字するチェーン名と登録番号が未設定です。',
    open: '設定する',
  },
};

export const en: Wording<typeof ja> = {
  branches: {
    add: 'Add a branch',
    addHint: 'Details and hours are enough to save it. The app lists it once it has prices and rooms.',
    empty: 'There are no branches yet. Add one here, or many under Import and export.',
    name: 'Branch name',
    roomName: 'Room',
    itemName: 'Item',
    listed: 'In the app',
    needsPrices: 'Needs prices',
    needsRooms: 'Needs rooms',
    hints: {
      hours:
        'A day without a row is closed. A closing time at or before the opening time means the next day, so equal times mean 24 hours.',
      prices:
        'Per guest, with tax. For each day type, the 30-minute prices must cover the opening hours with no gap or overlap.',
      rooms: 'A room that is booked or in use cannot be removed or renamed.',
      menu: 'Prices include tax. The app and the counter show the items in this order.',
    },
  },
  coupons: {
    add: 'Add a coupon',
    empty: 'There are no coupons yet. Add one to offer it to members.',
    hint: 'From its first day, every member that it is for gets it. To make it a perk instead, choose it under Ranks and perks before that day.',
    yen: 'Yen off',
    percent: 'Percent off',
    everywhere: 'Every branch',
    anyRank: 'Every member',
    coming: 'Not started',
    running: 'Running',
    ended: 'Ended',
  },
  ranks: {
    hint: 'Rank follows the points earned in the last 12 months, so a change applies to every member at once. Perks are given when earning takes a member up a rank.',
  },
  holidays: {
    hint: 'Dates with holiday prices at every branch, such as New Year and Obon. Public holidays apply without being listed.',
  },
  settings: {
    hint: 'The name and the registration number are printed on receipts from now on.',
    name: 'Chain name',
    limitHint: 'Without the limit, any number of members can earn from a photo of a receipt.',
    missing: 'Receipts need the chain’s name and invoice registration number, which are not set yet.',
    open: 'Set them',
  },
};
