import type { Branch } from '@karaoke/domain/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import outline from '@/assets/japan-outline.json';
import { colors, MIN_TOUCH_SIZE, radii, shadows, spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { type Frame, frameAround } from '@/utils/branches/geo';
import { type Cluster, clustersIn, fillView } from '@/utils/branches/map-layout';
import { IconButton } from '../Button';
import { Text } from '../Text';
import type { MapProps } from './map-props';
import { MapMarker } from './MapMarker';

/** A lone pin needs a coast in sight to mean anything. */
const REGION_SPAN = 1.2;
const CLOSEST_SPAN = 0.004;
const NAME_ROOM = { x: 110, y: 60 };

function viewBoxOf({ lat, lng, latSpan, lngSpan }: Frame): string {
  return [lng - lngSpan / 2, -lat - latSpan / 2, lngSpan, latSpan]
    .map((degrees) => degrees * outline.unitsPerDegree)
    .join(' ');
}

/** Pins over the coastline of Japan. Crowded pins show as a count, which zooms in when tapped. */
export function OutlineMap({ branches, focus = branches, height, onSelect }: MapProps): ReactElement {
  const { t } = useTranslation();
  const size = { width: useLayoutWidth().width - 2 * spacing.lg, height };
  const [zoom, setZoom] = useState({ branches, frames: [] as Frame[] });
  const frames = zoom.branches === branches ? zoom.frames : [];
  const frame = frames.at(-1) ?? frameAround(focus, focus.length === 1 ? REGION_SPAN : CLOSEST_SPAN);
  const view = fillView(frame, size);
  const clusters = clustersIn(branches, view, size, MIN_TOUCH_SIZE);

  const open = ({ places }: Cluster<Branch>): void => {
    const closer = frameAround(places, CLOSEST_SPAN);
    const canSeparate = places.length > 1 && fillView(closer, size).latSpan < view.latSpan / 1.5;
    if (canSeparate) setZoom({ branches, frames: [...frames, closer] });
    else onSelect?.(places);
  };
  const hasRoomForName = (cluster: Cluster<Branch>): boolean =>
    Math.min(cluster.x, size.width - cluster.x) > NAME_ROOM.x / 2 &&
    cluster.y < height - NAME_ROOM.y &&
    clusters.every(
      (other) =>
        other === cluster ||
        Math.abs(other.x - cluster.x) > NAME_ROOM.x ||
        Math.abs(other.y - cluster.y) > NAME_ROOM.y,
    );

  return (
    <View role="group" aria-label={t('branches.map')} style={[styles.sea, { height }]}>
      <Svg aria-hidden {...size} viewBox={viewBoxOf(view)} preserveAspectRatio="none">
        <Path d={outline.path} fill={colors.tintBorder} />
      </Svg>
      <Text variant="caption" muted maxFontSizeMultiplier={1} style={styles.credit}>
        {t('branches.mapCredit')}
      </Text>
      {clusters.map((cluster) => (
        <MapMarker
          key={cluster.places[0].id}
          cluster={cluster}
          nameWidth={onSelect && hasRoomForName(cluster) ? NAME_ROOM.x : undefined}
          onPress={onSelect && (() => open(cluster))}
        />
      ))}
      {frames.length > 0 && (
        <IconButton
          icon="remove"
          label={t('branches.zoomOut')}
          onPress={() => setZoom({ branches, frames: frames.slice(0, -1) })}
          style={styles.zoomOut}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.infoTint },
  credit: { position: 'absolute', right: spacing.sm, bottom: spacing.xs },
  zoomOut: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
