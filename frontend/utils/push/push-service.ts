import type { Instant } from '@karaoke/domain/time';

/** What a notification is about, and so where a tap on it leads. */
export type PushTopic = { kind: 'booking'; bookingId: string } | { kind: 'coupons' } | { kind: 'test' };

export interface PushMessage {
  title: string;
  body: string;
  topic: PushTopic;
}

export type PushListener = (topic: PushTopic, wasTapped: boolean) => void;

/** What the app needs of any push vendor. */
export interface PushService {
  /** This device's push id, or null while notifications are not allowed. It never prompts. */
  register: () => Promise<string | null>;
  /** Forgets the id, and removes what is shown or still to come. */
  unregister: () => Promise<void>;
  /** Returns the function that stops listening. */
  onMessage: (listener: PushListener) => () => void;
}

export interface Reminder extends PushMessage {
  /** On the device's clock. */
  at: Instant;
}

/** `blocked`: only the system's settings can allow it now. */
export type NotificationAccess = 'granted' | 'askable' | 'blocked';

/** The notifications of the phone or the browser. */
export interface Notifier {
  access: () => Promise<NotificationAccess>;
  askAccess: () => Promise<NotificationAccess>;
  show: (message: PushMessage) => Promise<void>;
  /** Replaces all reminders that are still to come. */
  schedule: (reminders: Reminder[]) => Promise<void>;
  dismissAll: () => Promise<void>;
  listen: PushService['onMessage'];
}
