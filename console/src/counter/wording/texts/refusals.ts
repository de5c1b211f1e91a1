import type { Wording } from '../../../i18n/wording';

export const ja = {
  refusals: {
    unknown_code:
      '登録のないコードです。番号をご確認いただくか、「アプリの画面を開き直してください」とご案内ください。',
    no_booking:
      'この会員の予約は見つかりません。ルームを選んで伝票を開いてから、もう一度読み取ってください。',
    booking_closed: 'この予約はキャンセル済み、来店なし、または終了済みです。新規受付としてご案内ください。',
    already_checked_in: 'この予約はチェックイン済みです。',
    room_taken: 'その時間はルームが空いていません。別のルームか時間をお選びください。',
    already_paid: 'この伝票は会計済みです。ポイントはレシートのQRコードから受け取れます。',
    already_voided: 'この伝票は取消済みです。',
    already_corrected: 'この会計にはすでに訂正伝票があります。',
    bill_not_paid: 'この伝票はまだ会計されていません。',
    total_changed: '合計が{{total}}に変わりました。お客様にお伝えして、もう一度会計してください。',
    no_price: '{{at}}の料金が料金表にありません。本部に料金の登録を依頼してください。',
    too_many_members: '会員数が人数を超えています。',
    spend_not_allowed: '{{name}} 様の会員証をもう一度読み取ってください。',
    not_enough_points: '{{name}} 様のポイント残高が変わりました。利用ポイントをご確認ください。',
    points_exceed_total: 'ポイントが合計を超えています。',
    coupon_not_valid: 'このクーポンは使えなくなりました。クーポンを外してから会計してください。',
    cash_too_little: 'お預かりが不足しています。',
  },
  bookingInTheWay:
    '{{time}}から予約（予約番号 {{number}}）が入っています。時間を短くするか、別のルームをお選びください。',
  limits: {
    times: '時刻をご確認ください。退室は入室より後で、1回のご利用は{{maxStayHours}}時間までです。',
    guests: '1枚の伝票の人数は{{maxGuests}}名までです。',
    items: 'ご注文は{{maxItems}}品目、1品あたり{{maxQuantity}}点までです。品名と金額もご確認ください。',
    room: 'そのルームは登録されていません。別のルームをお選びください。',
  },
};

export const en: Wording<typeof ja> = {
  refusals: {
    unknown_code: 'No such code. Check the number, or ask the guest to open the screen in the app again.',
    no_booking: 'This member has no booking to check in. Choose a room to open its bill, then scan again.',
    booking_closed: 'This booking was cancelled, missed or is over. Take the party as a walk-in.',
    already_checked_in: 'This booking is already checked in.',
    room_taken: 'The room is not free for that time. Choose another room or length.',
    already_paid: 'This bill is already paid. The guest can still claim points with the receipt’s QR code.',
    already_voided: 'This bill has been voided.',
    already_corrected: 'This bill already has a corrected copy.',
    bill_not_paid: 'This bill has not been paid.',
    total_changed: 'The total has changed to {{total}}. Tell the guest, then pay again.',
    no_price: 'The price table has no price for {{at}}. Ask the back office to add one.',
    too_many_members: 'The bill lists more members than guests.',
    spend_not_allowed: 'Scan the card of {{name}} again.',
    not_enough_points: 'The balance of {{name}} has changed. Check the points.',
    points_exceed_total: 'The points are more than the total.',
    coupon_not_valid: 'The coupon can no longer be used. Take it off, then pay.',
    cash_too_little: 'The cash received is too little.',
  },
  bookingInTheWay: 'Booking {{number}} has the room from {{time}}. Choose a shorter stay or another room.',
  limits: {
    times: 'Check the times. A stay ends after it starts, and lasts at most {{maxStayHours}} hours.',
    guests: 'A bill can have at most {{maxGuests}} guests.',
    items:
      'A bill holds at most {{maxItems}} different items and {{maxQuantity}} of each. Check the name and price too.',
    room: 'The branch has no such room. Choose another.',
  },
};
