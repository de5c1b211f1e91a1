import { type Frame, type Place, radians } from './geo';

export interface Size {
  width: number;
  height: number;
}

/** Places too close together to be tapped apart, at the pixel of the first. */
export interface Cluster<P extends Place> {
  x: number;
  y: number;
  places: [P, ...P[]];
}

/** Widens a frame to fill a view without distorting the land. */
export function fillView(frame: Frame, { width, height }: Size): Frame {
  const lngPerLat = width / height / Math.cos(radians(frame.lat));
  const latSpan = Math.max(frame.latSpan, frame.lngSpan / lngPerLat);
  return { ...frame, latSpan, lngSpan: latSpan * lngPerLat };
}

/** The places whose markers fit in the view, grouped so that no two markers are within `gap` pixels. */
export function clustersIn<P extends Place>(
  places: readonly P[],
  view: Frame,
  size: Size,
  gap: number,
): Cluster<P>[] {
  const clusters: Cluster<P>[] = [];
  for (const place of places) {
    const x = (0.5 + (place.lng - view.lng) / view.lngSpan) * size.width;
    const y = (0.5 - (place.lat - view.lat) / view.latSpan) * size.height;
    if (Math.min(x, y, size.width - x, size.height - y) < gap / 2) continue;
    const near = clusters.find((cluster) => Math.hypot(cluster.x - x, cluster.y - y) < gap);
    if (near) near.places.push(place);
    else clusters.push({ x, y, places: [place] });
  }
  return clusters;
}
