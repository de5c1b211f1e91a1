import { defer } from '@/utils/deferred';

/** Reanimated and the gesture handler weigh as much as the rest of the app, and nothing needs them to work. */
export const deferredMotion = defer(() => import('./motion'));
