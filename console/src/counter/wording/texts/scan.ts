import type { Wording } from '../../../i18n/wording';

export const ja = {
  scan: {
    label: 'スキャン',
    placeholder: 'コード・会員番号',
    hint: {
      desk: '会員証や予約番号を読み取るとチェックインします。レシートのコードで会計も呼び出せます。',
      bill: '会員証またはクーポンを読み取ってください。会員番号の入力でも会員料金になります。',
      closedBill: 'この伝票の会計は終了しています。次のお客様の受付は「ルーム状況」から行ってください。',
    },
    camera: 'カメラ',
    cameraTitle: 'QRコードをカメラに向けてください',
    switchCamera: 'カメラを切り替える',
    cameraFailure: {
      denied:
        'カメラの使用が許可されていません。ブラウザの設定で許可するか、リーダーまたは手入力をご利用ください。',
      missing: 'カメラを起動できません。リーダーまたは手入力をご利用ください。',
      insecure: 'カメラはhttpsで接続した場合のみ使えます。リーダーまたは手入力をご利用ください。',
    },
    inDialog: 'ここではコードを読み取れません。この画面を閉じてから、もう一度読み取ってください。',
    takeNumber: '会員番号を入力',
    refused: '受付できません',
    couponRefused: 'このクーポンは使えません',
    noAnswer: '読み取り結果を確認できません',
    noAnswerAdvice: '接続を確認して、もう一度読み取ってください。二重に登録されることはありません。',
    reasons: {
      replaced: '古いコードです。「アプリで現在の会員証をお見せください」とご案内ください。',
      too_old: '24時間以上前のコードです。「通信できる場所で会員証を開き直してください」とご案内ください。',
      not_started: '「ご利用期間が始まっていないクーポンです」とご案内ください。',
      expired: '「有効期限が過ぎたクーポンです」とご案内ください。',
      other_branch: '「他の店舗限定のクーポンです」とご案内ください。',
      used: '「すでにご利用済みのクーポンです」とご案内ください。',
      rank_too_low: '「より上位のランク限定のクーポンです」とご案内ください。',
      withdrawn: '「提供が終了したクーポンです」とご案内ください。',
    },
  },
  verdicts: {
    may_spend: {
      headline: '{{name}} 様（{{rank}}）',
      advice: '会員料金を適用しました。{{points}} pt までご利用いただけます。',
    },
    stale_card: {
      headline: '{{name}} 様：会員料金のみ',
      advice: 'ポイントを使う場合は「通信できる状態で、もう一度会員証をお見せください」とご案内ください。',
    },
    card_on_other_bill: {
      headline: '{{name}} 様：会員料金のみ',
      advice:
        '別の伝票で読み取り済みのコードです。ポイントを使う場合は、コードの更新後にもう一度読み取ってください。',
    },
    member_number: {
      headline: '{{name}} 様：会員料金を適用',
      advice: 'お名前をご確認ください。ポイントのご利用には会員証の読み取りが必要です。',
    },
    coupon: { headline: 'クーポン適用：{{yen}}引き', advice: '{{coupon}}（{{name}} 様）' },
    checked_in: { headline: 'チェックインしました', advice: '人数をご確認のうえ、ルームへご案内ください。' },
    already_in: {
      headline: 'チェックイン済みです',
      advice: 'この予約の伝票を開きました。ポイントを使う場合は、もう一度会員証を読み取ってください。',
    },
    bill_found: { headline: '会計が見つかりました', advice: 'このレシートの会計を表示しています。' },
    not_a_code: {
      headline: '対応していないコードです',
      advice: '「アプリの会員証をお見せください」とご案内ください。会員番号は10桁です。',
    },
    open_bill_first: {
      headline: '先に伝票を開いてください',
      advice: 'お客様のルームを選んでから、もう一度クーポンを読み取ってください。',
    },
    leave_bill_first: {
      headline: '予約番号（8桁）です',
      advice: 'チェックインは「ルーム状況」か「予約」で行ってください。会員番号は10桁です。',
    },
    no_such_receipt: {
      headline: '会計が見つかりません',
      advice: 'レシートの店舗名とコードをご確認ください。',
    },
    paying: { headline: '会計の結果を確認中です', advice: '結果が出るまで、この伝票は変更できません。' },
  },
};

export const en: Wording<typeof ja> = {
  scan: {
    label: 'Scan',
    placeholder: 'Code or member no.',
    hint: {
      desk: 'Scan a card or type a booking number to check in. A receipt’s code finds its bill.',
      bill: 'Scan a member card or a coupon. A typed member number also gives member pricing.',
      closedBill: 'This bill is closed. Go back to the rooms for the next party.',
    },
    camera: 'Camera',
    cameraTitle: 'Hold the QR code up to the camera',
    switchCamera: 'Switch camera',
    cameraFailure: {
      denied:
        'The camera is blocked. Allow it in the browser’s settings, or use the reader or type the number.',
      missing: 'The camera could not be started. Use the reader or type the number.',
      insecure: 'The camera works only over https. Use the reader or type the number.',
    },
    inDialog: 'That scan was not taken. Close this window, then scan again.',
    takeNumber: 'Type member number',
    refused: 'Not accepted',
    couponRefused: 'Coupon not accepted',
    noAnswer: 'No answer to that scan',
    noAnswerAdvice: 'Check the connection and scan again. Scanning twice does no harm.',
    reasons: {
      replaced: 'This is an old code. Ask the guest to show the live card in the app.',
      too_old: 'The code is over 24 hours old. Ask the guest to go online and show the card again.',
      not_started: 'Tell the guest that this coupon’s period has not started yet.',
      expired: 'Tell the guest that this coupon has expired.',
      other_branch: 'Tell the guest that this coupon is for other branches.',
      used: 'Tell the guest that this coupon has already been used.',
      rank_too_low: 'Tell the guest that this coupon is for a higher rank.',
      withdrawn: 'Tell the guest that this coupon is no longer offered.',
    },
  },
  verdicts: {
    may_spend: {
      headline: '{{name}} ({{rank}})',
      advice: 'Member pricing applied. May spend up to {{points}} pt.',
    },
    stale_card: {
      headline: '{{name}}: member pricing only',
      advice: 'To spend points, ask the guest to go online and show the card again.',
    },
    card_on_other_bill: {
      headline: '{{name}}: member pricing only',
      advice: 'This code was scanned onto another bill. To spend points, scan the card’s next code.',
    },
    member_number: {
      headline: '{{name}}: member pricing applied',
      advice: 'Check the name with the guest. Spending points takes a scan of the card.',
    },
    coupon: { headline: 'Coupon applied: {{yen}} off', advice: '{{coupon}} ({{name}})' },
    checked_in: { headline: 'Checked in', advice: 'Check the number of guests and show them to the room.' },
    already_in: {
      headline: 'Already checked in',
      advice: 'This is the booking’s bill. To spend points, scan the card again.',
    },
    bill_found: { headline: 'Bill found', advice: 'This is the receipt’s bill.' },
    not_a_code: {
      headline: 'Not one of our codes',
      advice: 'Ask the guest to show the card in the app. A member number has 10 digits.',
    },
    open_bill_first: {
      headline: 'Open the bill first',
      advice: 'Choose the party’s room, then scan the coupon again.',
    },
    leave_bill_first: {
      headline: 'Eight digits is a booking number',
      advice: 'Check in from Rooms or Bookings. A member number has 10 digits.',
    },
    no_such_receipt: {
      headline: 'No such bill at this branch',
      advice: 'Check the branch and the code on the receipt.',
    },
    paying: {
      headline: 'The payment is being checked',
      advice: 'This bill cannot be changed until the outcome is known.',
    },
  },
};
