import type { DeviceSetting } from '@karaoke/domain/contract';
import { eq } from 'drizzle-orm';
import { query, queryOne, wholeRow } from '../db/statements';
import type { Handlers } from '../http/call';
import { deviceSettings } from './tables';

const DEFAULT_SETTINGS: DeviceSetting = { pushId: null, notifyBookings: true, notifyCoupons: true };

const findSettings = queryOne((orm, $: { memberId: string }) =>
  orm
    .select({
      pushId: deviceSettings.pushId,
      notifyBookings: deviceSettings.notifyBookings,
      notifyCoupons: deviceSettings.notifyCoupons,
    })
    .from(deviceSettings)
    .where(eq(deviceSettings.memberId, $.memberId)),
);

const saveSettings = query((orm, $: typeof deviceSettings.$inferSelect) =>
  orm
    .insert(deviceSettings)
    .values(wholeRow(deviceSettings, $))
    .onConflictDoUpdate({ target: deviceSettings.memberId, set: wholeRow(deviceSettings, $) }),
);

export const memberHandlers = {
  'GET /me/device-settings': async ({ db, profile }) =>
    (await findSettings(db, { memberId: profile.id })) ?? DEFAULT_SETTINGS,

  'PUT /me/device-settings': async ({ db, profile, body }) => {
    await saveSettings(db, { memberId: profile.id, ...body });
    return body;
  },
} satisfies Partial<Handlers>;
