import * as fc from 'fast-check';
import { distanceKm, frameAround } from './geo';
import { clustersIn, fillView } from './map-layout';

const degrees = (min: number, max: number) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const place = fc.record({ lat: degrees(24, 46), lng: degrees(122, 146) });

test('Tokyo Station is 403 km from Osaka Station', () => {
  expect(distanceKm({ lat: 35.6812, lng: 139.7671 }, { lat: 34.7025, lng: 135.4959 })).toBeCloseTo(403, 0);
});

test('a map framed around places shows each once, under markers that do not overlap', () => {
  const property = fc.property(
    fc.array(place, { minLength: 1, maxLength: 60 }),
    fc.integer({ min: 280, max: 530 }),
    (places, width) => {
      const size = { width, height: 420 };
      const clusters = clustersIn(places, fillView(frameAround(places, 0.004), size), size, 44);
      expect(clusters.flatMap((cluster) => cluster.places)).toHaveLength(places.length);
      const gaps = clusters.flatMap((one, index) =>
        clusters.slice(0, index).map((other) => Math.hypot(one.x - other.x, one.y - other.y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(44);
    },
  );
  fc.assert(property, { seed: 1 });
});
