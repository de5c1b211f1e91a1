import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsOffline } from '@/store/connection';
import { reportCrash } from './crash-reports';

interface Progress<Module> {
  module?: Module;
  hasFailed?: boolean;
}

export interface Deferred<Module> {
  load: () => Promise<void>;
  /** Loads the module, unless `isWanted` is false, and tries again when the connection returns. */
  useModule: (isWanted?: boolean) => Progress<Module>;
}

/** Code that is fetched when needed. Unlike `React.lazy`, it recovers from a failed download. */
export function defer<Module>(importModule: () => Promise<Module>): Deferred<Module> {
  const useProgress = create<Progress<Module>>(() => ({}));

  async function load(): Promise<void> {
    if (useProgress.getState().module) return;
    useProgress.setState(
      await importModule().then(
        (module) => ({ module, hasFailed: false }),
        (error: unknown) => {
          reportCrash(error);
          return { hasFailed: true };
        },
      ),
    );
  }

  function useModule(isWanted = true): Progress<Module> {
    const isOffline = useIsOffline();
    useEffect(() => {
      if (isWanted) void load();
    }, [isWanted, isOffline]);
    return useProgress();
  }

  return { load, useModule };
}
