import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useState } from 'react';
import { useAction } from '../use-action';
import type { Place } from './geo';

/** In a basement a phone can look for its position for ever. */
const GIVE_UP_MS = 15_000;
const RECENT_MS = 60_000;

type Obstacle = 'denied' | 'unavailable';

export interface NearMe {
  position?: Place;
  obstacle?: Obstacle;
  isLocating: boolean;
  toggle: () => void;
}

async function locate(): Promise<Place | Obstacle> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== 'granted') return 'denied';
  // Without a `maximumAge`, the library lets a browser answer with a position of any age.
  const options = { accuracy: Accuracy.Balanced, maximumAge: RECENT_MS };
  return Promise.race([
    getCurrentPositionAsync(options).then(({ coords }) => ({ lat: coords.latitude, lng: coords.longitude })),
    new Promise<Obstacle>((resolve) => setTimeout(resolve, GIVE_UP_MS, 'unavailable')),
  ]);
}

/** The device's position, asked for when the member wants it. It is neither saved nor sent. */
export function useNearMe(): NearMe {
  const [found, setFound] = useState<Place | Obstacle>();
  const search = useAction(async () => {
    setFound(undefined);
    setFound(await locate().catch((): Obstacle => 'unavailable'));
  });
  return typeof found === 'object'
    ? { position: found, isLocating: false, toggle: () => setFound(undefined) }
    : { obstacle: found, isLocating: search.isBusy, toggle: search.run };
}
