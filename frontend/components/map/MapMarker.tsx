import type { Branch } from '@karaoke/domain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, shadows } from '@/styles/theme';
import type { Cluster } from '@/utils/branches/map-layout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DOT_SIZE = 36;

interface MapMarkerProps {
  cluster: Cluster<Branch>;
  /** Given when there is room to write a lone branch's name below its pin. */
  nameWidth?: number;
  onPress?: () => void;
}

export function MapMarker({ cluster: { x, y, places }, nameWidth, onPress }: MapMarkerProps): ReactElement {
  const { t } = useTranslation();
  const [{ name }] = places;
  const count = places.length;
  const spot = [styles.spot, { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }];
  const dot = (
    <View style={[styles.dot, count > 1 && styles.crowd]}>
      {count === 1 ? (
        <Icon name="mic" size={18} color={colors.onBrand} />
      ) : (
        <Text variant="caption" color={colors.onDark} maxFontSizeMultiplier={1} style={styles.bold}>
          {count}
        </Text>
      )}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={name} style={spot}>
        {dot}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={count === 1 ? name : t('branches.zoomIn', { name, count })}
      onPress={onPress}
      style={spot}
    >
      {dot}
      {count === 1 && nameWidth ? (
        <Text
          variant="caption"
          centered
          maxFontSizeMultiplier={1}
          style={[styles.bold, styles.name, { width: nameWidth }]}
        >
          {name}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spot: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brand,
    boxShadow: shadows.tile,
  },
  crowd: { backgroundColor: colors.darkGround },
  bold: { fontWeight: '700' },
  name: { position: 'absolute', top: MIN_TOUCH_SIZE - 2 },
});
