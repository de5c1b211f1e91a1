const DEFAULT_FONT_PX = 16;

/** react-native-web sets text in pixels, which would ignore the browser's text size. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;
