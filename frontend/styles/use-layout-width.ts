import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from './text-scale';
import { MAX_CONTENT_WIDTH } from './theme';

const CRAMPED_BELOW = 310;

interface LayoutWidth {
  width: number;
  textScale: number;
  /** The text is so large for this screen that side-by-side parts have to stack. */
  isCramped: boolean;
}

export function useLayoutWidth(): LayoutWidth {
  const window = useWindowDimensions();
  const width = Math.min(window.width, MAX_CONTENT_WIDTH);
  const textScale = window.fontScale * BROWSER_TEXT_SCALE;
  return { width, textScale, isCramped: width / textScale < CRAMPED_BELOW };
}
