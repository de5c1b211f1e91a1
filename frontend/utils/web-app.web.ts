import { HOUR_MS } from '@karaoke/domain/time';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { currentLanguage, useLanguageChoice } from '@/store/language';

function declareLanguage(): void {
  document.documentElement.lang = currentLanguage();
}
declareLanguage();
useLanguageChoice.subscribe(declareLanguage);

/** Home holds nothing typed, and the card must never blink while a clerk is reading it. */
function reloadIfUnnoticed(): void {
  const screen = navigationRef.getCurrentRoute()?.name as string | undefined;
  if (screen === 'Home' || (screen === 'Card' && document.hidden)) location.reload();
}

/** Installs the offline copy, looks for new releases, and moves to one when that loses nothing. */
export function keepWebAppCurrent(): void {
  // Browsers offer no service worker over plain HTTP, except on localhost.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;

  const install = (): void =>
    void workers
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  install();
  setInterval(install, HOUR_MS);
  document.addEventListener('visibilitychange', () => document.hidden || install());

  onReplaced(workers, () => {
    reloadIfUnnoticed();
    navigationRef.addListener('state', reloadIfUnnoticed);
    document.addEventListener('visibilitychange', reloadIfUnnoticed);
  });
}

// Read as the page starts: the browser may find a release by itself before `keepWebAppCurrent` runs.
let runningRelease = navigator.serviceWorker?.controller;

function onReplaced(workers: ServiceWorkerContainer, listener: () => void): void {
  const compare = (): void => {
    // The first worker holds the release that is already running.
    runningRelease ??= workers.controller;
    if (workers.controller !== runningRelease) listener();
  };
  compare();
  workers.addEventListener('controllerchange', compare);
}
