import type { Wording } from '../../../i18n/wording';

export const ja = {
  csv: {
    hint: 'エクスポートしたファイルをExcelで編集し、インポートしてください。新しい店舗は1〜4の順に取り込みます。反映する前に変更内容を確認でき、1か所でも誤りがあれば何も変更されません。',
    limits: 'Shift_JISまたはUTF-8のCSVに対応しています。1ファイル{{megabytes}}MB、{{rows}}行までです。',
    sheets: {
      branches: '店舗と営業時間',
      prices: '料金表',
      rooms: 'ルーム',
      menu: 'メニュー',
    },
    hints: {
      branches: '1行が1店舗です。新しい店舗IDは追加され、ファイルにない店舗はそのまま残ります。',
      prices:
        'ファイルにある店舗の料金表を丸ごと置き換えます。営業時間を延ばすときは、先に料金表を取り込んでください。',
      rooms: 'ファイルにある店舗のルームを丸ごと置き換えます。ルームが登録された店舗はアプリに表示されます。',
      menu: 'ファイルにある店舗のメニューを丸ごと置き換えます。',
    },
    export: 'エクスポート',
    import: 'インポート',
    title: '{{sheet}}：{{file}}',
    checked: '誤りはありません。次の内容で反映しますか？',
    same: '現在の内容と同じため、変更はありません。',
    applied: 'インポートしました。',
    apply: '反映する',
    again: '同じファイルをもう一度インポートすると、現在の状態を確認できます。',
    counts: {
      added: '追加',
      changed: '変更',
      removed: '削除',
      moved: '並び替え',
      unchanged: '変更なし',
    },
    branches: '対象の店舗（{{number}}店）：{{ids}}',
    removal: 'これらの店舗に登録済みで、ファイルにない{{number}}件は削除されます。',
    ignored: '次の列は読み込みません：{{headers}}',
    row: '{{row}}行目',
    cell: '{{row}}行目・{{column}}列',
    header: '（{{header}}）',
    value: '「{{value}}」',
  },
};

export const en: Wording<typeof ja> = {
  csv: {
    hint: 'Export a file, edit it in Excel, and import it. Bring a new branch in from 1 to 4. You see the changes before they apply, and a file with any error changes nothing.',
    limits: 'CSV in Shift_JIS or UTF-8, up to {{megabytes}} MB and {{rows}} rows a file.',
    sheets: {
      branches: 'Branches and hours',
      prices: 'Prices',
      rooms: 'Rooms',
      menu: 'Menus',
    },
    hints: {
      branches:
        'One row per branch. A new ID adds a branch, and branches that are not in the file stay as they are.',
      prices:
        'Replaces the whole price table of each branch in the file. To lengthen opening hours, import the prices first.',
      rooms: 'Replaces all the rooms of each branch in the file. The app lists a branch once it has rooms.',
      menu: 'Replaces the whole menu of each branch in the file.',
    },
    export: 'Export',
    import: 'Import',
    title: '{{sheet}}: {{file}}',
    checked: 'The file has no errors. Apply these changes?',
    same: 'The file matches what is saved, so there is nothing to change.',
    applied: 'Imported.',
    apply: 'Apply',
    again: 'Import the same file again to see where things stand.',
    counts: {
      added: 'Added',
      changed: 'Changed',
      removed: 'Removed',
      moved: 'Reordered',
      unchanged: 'Unchanged',
    },
    branches: 'Branches affected ({{number}}): {{ids}}',
    removal: 'Rows that these branches have now and the file lacks will be removed: {{number}}.',
    ignored: 'These columns are ignored: {{headers}}',
    row: 'Row {{row}}',
    cell: 'Row {{row}}, column {{column}}',
    header: ' ({{header}})',
    value: ' “{{value}}”',
  },
};
