/** Phones apply the system's text size by themselves. */
export const BROWSER_TEXT_SCALE: number = 1;
