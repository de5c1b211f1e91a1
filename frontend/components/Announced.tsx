import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, use, useEffect, useRef } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { announce } from '@/utils/announce';

interface AnnouncedProps extends ViewProps {
  /** What the children say, in order. */
  words: (string | undefined)[];
  /** For a value that is always there, and is news only when it changes. */
  changesOnly?: boolean;
}

/** A view that a screen reader speaks when it appears or changes. iOS has no `aria-live`, so phones are told. */
export function Announced({ words, changesOnly, ...view }: AnnouncedProps): ReactElement {
  const text = words.filter(Boolean).join('\n');
  const screen = use(NavigationContext);
  const known = useRef(changesOnly ? text : '');
  useEffect(() => {
    // The screens behind the one in front stay mounted, each with its own offline banner.
    if (text && text !== known.current && screen?.isFocused() !== false) announce(text);
    known.current = text;
  }, [text, screen]);
  return <View aria-live={Platform.OS === 'web' ? 'polite' : undefined} {...view} />;
}
