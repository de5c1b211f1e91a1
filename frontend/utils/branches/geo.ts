export interface Place {
  lat: number;
  lng: number;
}

/** A part of the map: its centre, and its height and width in degrees. */
export interface Frame extends Place {
  latSpan: number;
  lngSpan: number;
}

const EARTH_RADIUS_KM = 6371;
const FRAME_MARGIN = 1.3;

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** As the crow flies. */
export function distanceKm(from: Place, to: Place): number {
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const angle = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, angle)));
}

export function nearestFirst<P extends Place>(places: readonly P[], from: Place): P[] {
  return [...places].sort((one, other) => distanceKm(from, one) - distanceKm(from, other));
}

/** A frame with room around every place, of which there must be at least one. */
export function frameAround(places: readonly Place[], minSpan: number): Frame {
  const along = (axis: keyof Place): [centre: number, span: number] => {
    const values = places.map((place) => place[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max(minSpan, (high - low) * FRAME_MARGIN)];
  };
  const [[lat, latSpan], [lng, lngSpan]] = [along('lat'), along('lng')];
  return { lat, lng, latSpan, lngSpan };
}
