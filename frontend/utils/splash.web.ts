/** The page's splash is drawn by web-build/card-splash.ts. */
export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}
