import { expect, type Page } from '@playwright/test';
import { Phone } from '../app/phone';
import { Till } from '../counter/till';
import { expectAccessible } from './axe';
import { SCREENS } from './screens';
import type { DeviceOptions } from './test';

/** What a newcomer does first: signs in as a demo member with the mailbox's code, and has the card read at the counter. */
export async function expectDemoWorks(
  origin: string,
  openDevice: (options: DeviceOptions) => Promise<Page>,
): Promise<void> {
  const phone = new Phone(await openDevice({ baseURL: origin, ...SCREENS.phone }));
  const mailbox = await openDevice({ baseURL: origin, path: '/demo/mailbox' });
  async function signInCode() {
    await mailbox.getByRole('link', { name: 'Refresh' }).click();
    await expectAccessible(mailbox);
    return mailbox.getByRole('code').innerText();
  }
  await phone.signIn({ signInCode }, 'gold@example.com');
  await phone.openTab('Card');

  const till = new Till(await openDevice({ baseURL: origin, path: '/console', ...SCREENS.tablet }));
  await till.signIn('counter', 'karaoke-demo');
  await till.openBill({ guests: 2 });
  await till.scanMember(await phone.readCard(), '見本 みさき');
  await expect(till.member('見本 みさき')).toContainText('Gold');
}
