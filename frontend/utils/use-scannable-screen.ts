import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { brighten } from './brightness';
import { oneAtATime } from './one-at-a-time';

const WAKE_TAG = 'scannable-screen';

/** One change at a time: a quick leave and return must not take full brightness for the member's own level. */
const queue = oneAtATime();

function inTurn<Result>(change: () => Promise<Result>): Promise<Result | undefined> {
  return queue(change).catch(() => undefined);
}

/** Full brightness and no sleep while a code is held up to a reader. */
export function useScannableScreen(isShown: boolean): void {
  useEffect(() => {
    if (!isShown) return undefined;
    const brightened = inTurn(brighten);
    void inTurn(() => activateKeepAwakeAsync(WAKE_TAG));
    return () => {
      void inTurn(async () => (await brightened)?.());
      void inTurn(() => deactivateKeepAwake(WAKE_TAG));
    };
  }, [isShown]);
}
