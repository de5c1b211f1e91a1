import { decodeQr } from '../support/qr';
import { expect, test } from '../support/test';

test('the guard notices a page that throws, and one that turns to another origin', async ({
  page,
  faults,
}) => {
  await page.goto('/healthz');
  await page.evaluate(() => void setTimeout(() => Promise.reject(new Error('on purpose'))));
  await page.evaluate(() => fetch(location.href.replace('127.0.0.1', 'localhost')).catch(() => undefined));
  await expect.poll(() => faults.join()).toMatch(/Threw: .*on purpose/);
  await expect.poll(() => faults.join()).toMatch(/Blocked: .*localhost/);
  await page.close();
  faults.length = 0;
});

test('the camera shows what a test holds up, also while it runs, and only when allowed', async ({
  openApp,
  camera,
}) => {
  const start = async () => {
    const video = document.body.appendChild(document.createElement('video'));
    video.srcObject = await navigator.mediaDevices.getUserMedia({ video: true });
    await video.play();
  };
  const denied = await openApp(null, { path: '/healthz' });
  await expect(denied.evaluate(start)).rejects.toThrow('Permission denied');

  const page = await openApp(null, {
    path: '/healthz',
    permissions: ['camera'],
    viewport: { width: 800, height: 600 },
  });
  await page.evaluate(start);
  for (const text of ['first', 'second']) {
    camera.show(text);
    await expect.poll(async () => decodeQr(await page.screenshot())).toBe(text);
  }
});

for (const turn of ['first', 'second']) {
  test(`each test has a chain of its own: ${turn}`, async ({ chain }) => {
    const guest = await chain.signUp({ email: 'same@example.com' });
    expect(await chain.earn(guest, 5000)).toMatchObject({ pointBalance: 50 });
    await chain.advanceClock(60_000);
    await chain.payBill({
      totalYen: 1000,
      members: [guest],
      points: [{ memberNo: guest.member.memberNo, points: 20 }],
    });
    await chain.injectFault({ route: 'GET /me', status: 503 });
    await expect(guest.api('GET /me')).rejects.toMatchObject({ status: 503 });
    expect(await guest.api('GET /me')).toMatchObject({ pointBalance: 30 });
  });
}

test('the API reference works under the Content-Security-Policy', async ({ page }) => {
  await page.goto('/api/docs');
  await expect(page.getByText('/api/v1/claims', { exact: true })).toBeVisible();
});
