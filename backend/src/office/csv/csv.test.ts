import { OFFICE, type SheetName, SHEETS } from '@karaoke/domain/office/vocabulary';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import Encoding from 'encoding-japanese';
import { describe, expect, it } from 'vitest';
import { useChain } from '../../testing/chain';
import { bookFriday, branchEdit, logOf, newBranch, readBranch, upload } from '../testing/desk';

const chain = useChain();
const IMPORT = 'POST /office/csv/:sheet';
const NOTHING = { added: 0, changed: 0, removed: 0, moved: 0, branchIds: [] };
const ROOMS = '店舗ID,部屋名,定員,機種';
const PRICES = '店舗ID,曜日区分,料金種別,開始時刻,終了時刻,会員料金,一般料金';

const importing = (...file: Parameters<typeof upload>) => chain.operator.call(IMPORT, upload(...file));
const refusing = (...file: Parameters<typeof upload>) => chain.operator.refusal(IMPORT, upload(...file));
const shiftJis = (text: string) =>
  Buffer.from(Encoding.convert(Encoding.stringToCode(text), 'SJIS', 'UNICODE'));

async function exported(sheet: SheetName, language: 'ja' | 'en' = 'ja') {
  return (await chain.operator.call('GET /office/csv/:sheet', { params: { sheet }, query: { language } }))
    .text;
}

async function branchesFile(row: string) {
  return `${(await exported('branches')).split('\r\n')[0]}\n${row}`;
}

/** Opens a file and saves it again, changing cells as Excel does. */
function resaved(text: string) {
  const asExcel = (cell: string) =>
    cell
      .replace(/^[=+@-].*/, '#NAME?')
      .replace(/^0+(?=\d+$|\d:\d\d$)/, '')
      .replace(/^(\d\d?)-(\d\d?)$/, '$1月$2日')
      .replace(/^(\d)(\d{5})\d{6,}$/, '$1.$2E+11');
  return stringify(
    parse(text, { bom: true }).map((row) => row.map(asExcel)),
    { record_delimiter: 'windows' },
  );
}

describe('an export', () => {
  it.each(SHEETS)('of all %s changes nothing when it comes back', async (sheet) => {
    expect(await importing(sheet, await exported(sheet))).toMatchObject({ ...NOTHING, ignoredHeaders: [] });
  });

  it('has no live formula, and brings awkward text back unchanged, also through Excel', async () => {
    const names = [
      '001',
      '1-2',
      '=1+1',
      '+81',
      '@A1',
      '#N/A',
      'A\u00A0B',
      '123456789012',
      "'007",
      "'80s",
      '１０１',
      'A;"B",C',
      '髙①🎤',
    ];
    const branch = await newBranch(chain, {
      id: '007',
      name: '=HYPERLINK("x")',
      rooms: names.map((name) => ({ name, capacity: 4, machine: name })),
      menu: names.map((name) => ({ category: '-', name, priceYen: 1200, photoUrl: null })),
    });
    const ownRows = (text: string) =>
      text
        .split('\r\n')
        .filter((line, index) => index === 0 || line.startsWith("'007"))
        .join('\r\n');
    for (const sheet of SHEETS) {
      const text = ownRows(await exported(sheet));
      const cells = parse(text, { bom: true }).flat();
      expect(text[0]).toBe('\uFEFF');
      expect(cells).toContain("'007");
      expect(cells.filter((cell) => /^[=+@\t-]/.test(cell))).toEqual([]);
      for (const file of [
        text,
        ownRows(await exported(sheet, 'en')),
        `\uFEFF${resaved(text)}`,
        shiftJis(resaved(text)),
      ])
        expect(await importing(sheet, file)).toMatchObject({ ...NOTHING, ignoredHeaders: [] });
    }
    expect(await readBranch(chain, '007')).toEqual(branch);
    expect(await logOf(chain, '007')).toHaveLength(1);
  });
});

describe('an import', () => {
  it('brings in a new branch: the branch, then its prices, rooms and menu', async () => {
    const row = `Ｕｍｅｄａ,梅田店,大阪,梅田,大阪市北区1-2-3,612345678,34.7025,135.4959,wifi・ドリンクバー,○,定休,${',9:00,25:00'.repeat(6)}`;
    const rooms = `${ROOMS}\numeda,101,4名,LIVE DAM Ai`;
    const prices = ['平日', '土日', '祝日'].map(
      (days) => `umeda,${days},30分,9:00:00,翌1:00,"¥1,200","1,500円"`,
    );
    expect((await refusing('rooms', rooms)).faults).toMatchObject([
      { kind: 'unknown_branch', row: 2, column: 'A' },
    ]);
    expect(await importing('branches', await branchesFile(row))).toMatchObject({
      added: 1,
      branchIds: ['umeda'],
    });
    expect((await refusing('rooms', rooms)).faults).toMatchObject([{ kind: 'rooms_without_prices', row: 2 }]);
    expect(
      (await importing('prices', shiftJis([PRICES, ...prices].join('\r\n').replaceAll('¥', '\\')))).added,
    ).toBe(3);
    await importing('rooms', rooms);
    await importing('menu', 'Item,Price,Category,Branch ID\nたこ焼き,５００,おつまみ,umeda');

    expect(await chain.nobody.call('GET /branches/:id', { params: { id: 'umeda' } })).toMatchObject({
      prefecture: '大阪府',
      phone: '+81612345678',
      facilities: ['wifi', 'drinkBar'],
      fridayIsWeekend: true,
      hours: [1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '09:00', close: '01:00' })),
      roomCount: 1,
      prices: Array(3).fill({ bandStart: '09:00', bandEnd: '01:00', memberYen: 1200, regularYen: 1500 }),
      menu: [{ name: 'たこ焼き', priceYen: 500, photoUrl: null }],
    });
  });

  it.each<[string, (clean: string) => string | Buffer]>([
    ['Shift_JIS', shiftJis],
    ['UTF-16 with tabs', (clean) => Buffer.from(`\uFEFF${clean.replaceAll(',', '\t')}`, 'utf16le')],
    ['semicolons', (clean) => clean.replaceAll(',', ';')],
    ['a title and empty rows', (clean) => `部屋一覧 "最新",,,\n\n${clean.replaceAll('\n', '\r\n,,,\n')}\n\n`],
    [
      'full-width headers and numbers',
      (clean) => clean.replace('店舗ID', ' 店舗　ＩＤ').replace(',4,', ',４,'),
    ],
    ['the screens’ word for a room', (clean) => clean.replace('部屋名', 'ルーム名')],
    ['reordered columns', (clean) => stringify(parse(clean).map((row) => row.reverse()))],
    [
      'pasted spaces and decomposed kana',
      (clean) => clean.replaceAll(' ', '\u00A0').replace('ガ', 'カ\u3099'),
    ],
    ['a room number with a point', (clean) => clean.replace(',01,', ',1.0,')],
    ['lost leading zeros', (clean) => clean.replaceAll('0042', '42').replace(',01,', ',1,')],
  ])('reads %s like the clean file', async (_, spoil) => {
    const clean = `${ROOMS}\n0042,01,4,ｶﾗｵｹ機\n0042,髙砂ガーデン,8,LIVE DAM Ai`;
    await chain.operator.attempt(
      'POST /office/branches',
      branchEdit(await readBranch(chain, 'shibuya'), { id: '0042' }),
    );
    await importing('rooms', clean);
    expect(await importing('rooms', spoil(clean))).toMatchObject({ ...NOTHING, unchanged: 2 });
  });

  it('previews its counts, and applies only to the data that it previewed', async () => {
    const branch = await newBranch(chain);
    const rows = [
      '101,2,LIVE DAM Ai',
      '102,6,LIVE DAM Ai',
      '201,6,JOYSOUND X1',
      '103,4,JOYSOUND X1',
      '401,9,X',
    ];
    const file = [`${ROOMS},メモ`, ...rows.map((row) => `${branch.id},${row}`)].join('\n');
    const counts = { added: 1, changed: 1, removed: 2, moved: 2, unchanged: 1, ignoredHeaders: ['メモ'] };
    const preview = await importing('rooms', file, { preview: true });
    expect(preview).toMatchObject(counts);
    await chain.operator.call('PUT /office/branches/:id', branchEdit(branch, { area: '原宿' }));
    expect((await refusing('rooms', file, { version: preview.version })).code).toBe('edit_conflict');

    const { version } = await importing('rooms', file, { preview: true });
    expect(await importing('rooms', file, { version })).toMatchObject(counts);
    expect((await readBranch(chain, branch.id)).rooms.map(({ name }) => name)).toEqual([
      '101',
      '102',
      '201',
      '103',
      '401',
    ]);
    expect((await logOf(chain, branch.id))[0]).toMatchObject({
      action: 'branch.import',
      changes: { length: 5 },
    });
  });

  it('keeps the photos of a menu whose file has no such column', async () => {
    const { id, menu } = await newBranch(chain);
    await importing('menu', `店舗ID,カテゴリー,商品名,価格\n${id},おつまみ,フライドポテト,500`);
    expect((await readBranch(chain, id)).menu).toEqual([
      { ...menu[0], priceYen: 500, photoUrl: expect.any(String) },
    ]);
  });
});

describe('a refused import', () => {
  it('names the row and column of every wrong cell, and changes nothing', async () => {
    const [good, bad] = [await newBranch(chain), await newBranch(chain)];
    const rows = [`${good.id},101,2,X`, '', `${bad.id},101,四,X`, `${bad.id},1月2日,101,`, ',103,2,#REF!'];
    expect(await refusing('rooms', ['題名', ROOMS, ...rows].join('\n'))).toMatchObject({
      faultCount: 6,
      faults: [
        { kind: 'unreadable', row: 5, column: 'C', header: '定員', value: '四' },
        { kind: 'changed_by_excel', row: 6, column: 'B' },
        { kind: 'too_big', row: 6, column: 'C', limit: 100 },
        { kind: 'required', row: 6, column: 'D' },
        { kind: 'error_value', row: 7, column: 'D' },
        { kind: 'required', row: 7, column: 'A' },
      ],
    });
    expect(await readBranch(chain, good.id)).toEqual(good);
  });

  it('points at the cell behind a gap in prices, and at hours that a booking needs', async () => {
    const { id } = await newBranch(chain);
    const { booking } = await bookFriday(chain, id);
    const bands = ['平日,30分,0:00,24:00', '週末,30分,11:00,23:00', '祝日,30分,0:00,0:00'];
    expect(
      (await refusing('prices', [PRICES, ...bands.map((band) => `${id},${band},1,1`)].join('\n'))).faults,
    ).toMatchObject([
      { kind: 'price_gap', branchId: id, dayType: 'weekend', time: '23:00', row: 3, column: 'E' },
    ]);
    const row = (await exported('branches')).split('\r\n').find((line) => line.startsWith(id))!;
    expect(
      (await refusing('branches', await branchesFile(row.replace('05:00', '24:00')))).faults,
    ).toMatchObject([{ kind: 'hours_needed', bookingNo: booking.bookingNo, row: 2, header: '金曜閉店' }]);
    const cutShort = await refusing('branches', await branchesFile(row.replace(/,11:00,05:00$/, '')));
    expect(cutShort.faults).toMatchObject([{ kind: 'required', header: '土曜開店' }, { kind: 'required' }]);
  });

  it.each<[string, string | Buffer, object]>([
    ['an empty file', '', { kind: 'no_header' }],
    ['a workbook', Buffer.from([0x50, 0x4b, 3, 4, 0xff, 0xfe, 0x80, 0xff, 0xff]), { kind: 'not_csv' }],
    ['no header', 'shibuya,平日,30分,0:00,0:00,1,1', { kind: 'no_header' }],
    ['a missing column', PRICES.replace(',一般料金', ''), { kind: 'missing_column', field: 'regularYen' }],
    ['a column twice', `${PRICES},Member price`, { kind: 'repeated_column', column: 'H' }],
    ['an open quote', `${PRICES}\n\nshibuya,"平日`, { kind: 'unclosed_quote', row: 3 }],
    ['an unquoted 1,200', `${PRICES}\nshibuya,平日,30分,0:00,0:00,1,200,300`, { kind: 'extra_cell', row: 2 }],
    ['an empty price', `${PRICES}\nshibuya,平日,30分,0:00,0:00,,300`, { kind: 'required', column: 'F' }],
    [
      'a band of 25 hours',
      `${PRICES}\nshibuya,平日,30分,5:00,30:00,1,1`,
      { kind: 'unreadable', column: 'E' },
    ],
    [
      'a rounded id',
      `${PRICES}\n1.23E+11,平日,30分,0:00,0:00,1,1`,
      { kind: 'changed_by_excel', column: 'A' },
    ],
    ['a NUL', `${PRICES}\nshibu\0ya,平日,30分,0:00,0:00,1,1`, { kind: 'unknown_branch' }],
    ['too many rows', PRICES + '\n,,,,,,'.repeat(OFFICE.maxFileRows + 1), { kind: 'too_many_rows' }],
  ])('says what is wrong with %s', async (_, file, fault) => {
    expect((await refusing('prices', file)).faults).toMatchObject([fault]);
  });
});
