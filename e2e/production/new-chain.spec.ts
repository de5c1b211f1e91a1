import { fileURLToPath } from 'node:url';
import { startMailReceiver } from '@karaoke/backend/demo/mail-receiver';
import { signInCodeIn } from '@karaoke/backend/demo/sign-in-code';
import { Karaoke } from '@karaoke/backend/testing/karaoke';
import { startPostgres } from '@karaoke/backend/testing/postgres';
import Encoding from 'encoding-japanese';
import getPort from 'get-port';
import { Phone } from '../app/phone';
import { Till } from '../counter/till';
import { Desk } from '../office/desk';
import { SCREENS } from '../support/screens';
import { browserTest, expect } from '../support/test';

const BUILT_COMMAND = [
  process.execPath,
  fileURLToPath(new URL('../../backend/dist/bin/karaoke.mjs', import.meta.url)),
];

/** Open around the clock at one price, since a real server keeps the real time. */
const SHEETS = {
  Branches: [
    '新店舗一覧',
    `店舗ID,店舗名,都道府県,エリア,住所,電話番号,緯度,経度,設備,金曜は週末料金,${[...'日月火水木金土'].map((day) => `${day}曜開店,${day}曜閉店`)}`,
    `umeda,梅田店,大阪府,梅田,大阪市北区見本町1-2-3,612345678,34.7025,135.4959,ドリンクバー,いいえ${',6:00,30:00:00'.repeat(7)}`,
  ],
  Prices: [
    '店舗ID,曜日区分,料金種別,開始時刻,終了時刻,会員料金,一般料金',
    ...['平日', '週末', '祝日'].map((dayType) => `umeda,${dayType},30分ごと,6:00,6:00,"\\1,200","1,500"`),
  ],
  Rooms: ['店舗ID,部屋名,定員,機種', 'umeda,101,4,LIVE DAM Ai'],
  Menus: ['店舗ID,カテゴリー,商品名,価格', 'umeda,おつまみ,たこ焼き,600'],
};

function asExcelSavesIt(rows: string[]): Buffer {
  return Buffer.from(Encoding.convert(Encoding.stringToCode(`${rows.join('\r\n')}\r\n`), 'SJIS', 'UNICODE'));
}

const test = browserTest.extend<{
  server: {
    origin: string;
    run: (...args: string[]) => ReturnType<Karaoke['run']>;
    signInCode: (to: string) => Promise<string>;
  };
}>({
  server: async ({}, use) => {
    const [postgres, mail, karaoke] = [
      await startPostgres(),
      await startMailReceiver(),
      new Karaoke(BUILT_COMMAND),
    ];
    const PORT = String(await getPort({ host: '127.0.0.1' }));
    const settings = {
      DATABASE_URL: postgres.url,
      SMTP_URL: mail.smtpUrl,
      PUBLIC_URL: `http://127.0.0.1:${PORT}`,
      PORT,
    };
    try {
      await use({
        origin: (await karaoke.listen(['serve'], settings)).origin,
        run: (...args) => karaoke.run(args, settings),
        signInCode: async (to) => signInCodeIn(mail.mails.find((each) => each.to === to)!),
      });
    } finally {
      await karaoke.killAll();
      await Promise.all([mail.close(), postgres.stop()]);
    }
  },
});

test('an operator sets up a new chain, and a guest signs up, pays and claims there', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const consolePath = `${server.origin}/console/`;
  const [, password = ''] = /Password: (\S+)/.exec((await server.run('create-operator', 'honbu')).text) ?? [];
  const desk = new Desk(await openDevice({ ...SCREENS.desk, path: consolePath }));

  await test.step('the operator names the chain, imports a branch and adds a login for its counter', async () => {
    await desk.fill({ Login: 'honbu', Password: password });
    await desk.press('Sign in');
    await expect(desk.page.getByText('There are no branches yet')).toBeVisible();
    await desk.follow('Set them');
    await desk.fill({ 'Chain name': 'うたの森', 'Invoice registration number': 'Ｔ1-2345-6789-0123' });
    await desk.save();
    await desk.goTo('Import and export');
    for (const [sheet, rows] of Object.entries(SHEETS)) await desk.import(sheet, asExcelSavesIt(rows));
    await desk.goTo('Branches');
    await expect(desk.page.getByRole('row', { name: '梅田店' })).toContainText('In the app');
    await desk.goTo('Staff');
    await desk.follow('Add a login');
    await desk.fill({ Login: 'umeda-front', Password: 'a long password' });
    await desk.choose('Branch', '梅田店');
    await desk.save();
  });

  const phone = new Phone(await openDevice({ ...SCREENS.phone, path: server.origin }));
  await test.step('a guest signs up with a code that came by SMTP', async () => {
    await phone.signUp(server, 'hana@members.example', 'Hana');
    await phone.expectBalance(0);
  });

  const till = new Till(await openDevice({ ...SCREENS.tablet, path: consolePath }));
  await test.step('the counter reads the card and takes payment at the imported member price', async () => {
    await till.signIn('umeda-front', 'a long password');
    const id = await till.openBill({ guests: 2, room: '101' });
    const { token } = await till.page.evaluate<{ token: string }>(
      "JSON.parse(localStorage['console.session']).state",
    );
    // Three quarters of an hour go by, which is two units each.
    await till.page.request.patch(`${server.origin}/api/v1/counter/bills/${id}`, {
      headers: { authorization: `Bearer ${token}` },
      data: { startedAt: new Date(Date.now() - 45 * 60_000).toISOString() },
      failOnStatusCode: true,
    });
    await phone.openTab('Card');
    await till.scanMember(await phone.readCard(), 'Hana');
    await expect(till.figure('Total')).toHaveText('¥4,800');
    await till.pay();
    for (const text of ['うたの森', '梅田店', 'T1234567890123'])
      await expect(till.receipt).toContainText(text);
  });

  await test.step("the guest claims by the receipt's link, and the books agree", async () => {
    await phone.page.goto((await till.readReceipt()).link);
    await phone.button('Claim points').click();
    await phone.expectEarned(48);
    await desk.goTo('Points outstanding');
    await expect(desk.figure('All balances')).toHaveText('48');
    expect((await server.run('audit')).code).toBe(0);
  });
});
