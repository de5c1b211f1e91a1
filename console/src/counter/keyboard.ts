import { CODE_DIGITS } from '@karaoke/domain/limits';
import {
  type CompositionEvent,
  type KeyboardEvent,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

/** The keys that work anywhere on a screen. Browsers and readers use none of them. */
export const KEYS = { scan: 'F2', useAll: 'F8', pay: 'F9' } as const;

/** Hears the keys pressed while no dialog is open. */
export function useScreenKeys(onKey: (event: globalThis.KeyboardEvent) => void): void {
  const hear = useEffectEvent((event: globalThis.KeyboardEvent) => {
    const plain = !event.ctrlKey && !event.metaKey && !event.altKey && !event.repeat;
    if (plain && !document.querySelector('[role=dialog]')) onKey(event);
  });
  useEffect(() => {
    const listener = (event: globalThis.KeyboardEvent): void => hear(event);
    addEventListener('keydown', listener);
    return () => removeEventListener('keydown', listener);
  }, []);
}

export function useShortcut(key: string, action: () => void): void {
  useScreenKeys((event) => {
    if (event.key !== key) return;
    event.preventDefault();
    action();
  });
}

interface EnterHandlers {
  onKeyDown: (event: KeyboardEvent) => void;
  onCompositionEnd: (event: CompositionEvent) => void;
}

/**
 * Hears Enter in a field, also the Enter that a Japanese input method keeps for itself: that one only
 * commits the text, which is whole once the composition has ended. A reader sends no second one.
 */
export function useEnter(onEnter: (input: HTMLInputElement, committing: boolean) => void): EnterHandlers {
  const committing = useRef(false);
  return {
    onKeyDown(event) {
      const isEnter = event.key === 'Enter' || event.code.endsWith('Enter');
      committing.current = isEnter && event.nativeEvent.isComposing;
      if (!isEnter || committing.current || !(event.target instanceof HTMLInputElement)) return;
      event.preventDefault();
      onEnter(event.target, false);
    },
    onCompositionEnd(event) {
      if (committing.current) onEnter(event.target as HTMLInputElement, true);
      committing.current = false;
    },
  };
}

/**
 * Swallows the Enter that ends a reader's run of digits, which in a dialog would press whatever has the
 * focus: add a dish, or confirm a void. Answers whether that just happened, and with the key listener.
 */
export function useReaderGuard(): [caught: boolean, onKeyDown: (event: KeyboardEvent) => void] {
  const digitsInARow = useRef(0);
  const [caught, setCaught] = useState(false);
  return [
    caught,
    (event) => {
      const endsScan = event.key === 'Enter' && digitsInARow.current >= CODE_DIGITS.coupon;
      digitsInARow.current = /^\d$/.test(event.key) ? digitsInARow.current + 1 : 0;
      if (endsScan) event.preventDefault();
      setCaught(endsScan);
    },
  ];
}
