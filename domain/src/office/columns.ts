import type { Term, Terms } from './terms';
import type { SheetName } from './vocabulary';

const DAYS = [
  ['日', 'Sun'],
  ['月', 'Mon'],
  ['火', 'Tue'],
  ['水', 'Wed'],
  ['木', 'Thu'],
  ['金', 'Fri'],
  ['土', 'Sat'],
] as const;

export const WEEK = [0, 1, 2, 3, 4, 5, 6] as const;

/** `open0` and `close0` are Sunday's. */
const HOURS: Terms = Object.fromEntries(
  DAYS.flatMap(([ja, en], day): [string, Term][] => [
    [`open${day}`, [`${ja}曜開店`, `${en} open`, `${ja}曜日開店`]],
    [`close${day}`, [`${ja}曜閉店`, `${en} close`, `${ja}曜日閉店`]],
  ]),
);

const BRANCH_ID: Term = ['店舗ID', 'Branch ID', '店舗コード'];
const BRANCH_NAME: Term = ['店舗名', 'Branch name'];

/** Each sheet's columns by the field that they hold, in the order of an export. */
export const COLUMNS = {
  branches: {
    id: BRANCH_ID,
    name: BRANCH_NAME,
    prefecture: ['都道府県', 'Prefecture'],
    area: ['エリア', 'Area'],
    address: ['住所', 'Address'],
    phone: ['電話番号', 'Phone', '電話', 'TEL'],
    lat: ['緯度', 'Latitude'],
    lng: ['経度', 'Longitude'],
    facilities: ['設備', 'Facilities'],
    fridayIsWeekend: ['金曜は週末料金', 'Friday is weekend'],
    ...HOURS,
  },
  prices: {
    id: BRANCH_ID,
    branchName: BRANCH_NAME,
    dayType: ['曜日区分', 'Day type'],
    unit: ['料金種別', 'Unit'],
    bandStart: ['開始時刻', 'From', '開始'],
    bandEnd: ['終了時刻', 'Until', '終了'],
    memberYen: ['会員料金', 'Member price'],
    regularYen: ['一般料金', 'Regular price'],
  },
  rooms: {
    id: BRANCH_ID,
    branchName: BRANCH_NAME,
    name: ['部屋名', 'Room', '部屋番号', 'ルーム名', 'ルーム番号'],
    capacity: ['定員', 'Capacity'],
    machine: ['機種', 'Machine'],
  },
  menu: {
    id: BRANCH_ID,
    branchName: BRANCH_NAME,
    category: ['カテゴリー', 'Category', 'カテゴリ'],
    name: ['商品名', 'Item'],
    priceYen: ['価格', 'Price'],
    photoUrl: ['写真URL', 'Photo URL'],
  },
} satisfies Record<SheetName, Terms>;
