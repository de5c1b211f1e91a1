import { create } from 'zustand';
import type { NotificationAccess } from '@/utils/push/push-service';
import { createMemberStore } from './session';

interface PushState {
  pushId: string | null;
  /** Null until the member's coupons are first read on this device. */
  knownCouponIds: string[] | null;
}

export const usePushState = createMemberStore<PushState>('push', { pushId: null, knownCouponIds: null });

/** Unknown until the system has been asked. */
export const useNotificationAccess = create<{ access?: NotificationAccess }>(() => ({}));
