import { HOUR_MS, SECOND_MS } from '@karaoke/domain/time';
import { currentLanguage, useLanguageChoice } from '@/store/language';

function declareLanguage(): void {
  document.documentElement.lang = currentLanguage();
}
declareLanguage();
useLanguageChoice.subscribe(declareLanguage);

// Browsers offer no service worker over plain HTTP, except on localhost.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

// Read as the page starts, before the browser can find a release by itself.
let runningRelease = workers?.controller;

/** Home holds nothing typed, and the card must never blink while a clerk is reading it. */
function mayReload(): boolean {
  return location.pathname === '/' || (location.pathname === '/card' && document.hidden);
}

function reloadIfOutdated(): void {
  // The first worker holds the release that is already running.
  runningRelease ??= workers?.controller;
  if (workers?.controller === runningRelease || !mayReload()) return;
  runningRelease = workers?.controller;
  location.reload();
}

function fetchRelease(): void {
  workers
    ?.register('/sw.js')
    .then((registration) => registration.update())
    .catch(() => undefined);
}

/** Installs the offline copy, looks for new releases, and moves to one when that loses nothing. */
export function keepWebAppCurrent(): void {
  if (__DEV__ || !workers) return;
  fetchRelease();
  setInterval(fetchRelease, HOUR_MS);
  document.addEventListener('visibilitychange', () => document.hidden || fetchRelease());
  workers.addEventListener('controllerchange', reloadIfOutdated);
  setInterval(reloadIfOutdated, SECOND_MS);
}
