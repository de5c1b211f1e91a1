import { Karaoke } from '@karaoke/backend/testing/karaoke';
import { expectDemoWorks } from '../support/demo';
import { browserTest as test } from '../support/test';

const karaoke = new Karaoke();
test.afterEach(() => karaoke.killAll());

test('the demo serves the app, the console and the mailbox on one port', async ({ openDevice }, testInfo) => {
  test.slow();
  const { origin } = await karaoke.listen(['demo', '--data', testInfo.outputPath('data')]);
  await expectDemoWorks(origin, openDevice);
});
