import { formatYen } from '@karaoke/client/format';
import type { MenuItem } from '@karaoke/domain/contract';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/styles/theme';
import { API_ORIGIN } from '@/utils/api-origin';
import { distinct } from '@/utils/distinct';
import { Card } from '../Card';
import { IconBadge } from '../Icon';
import { PillTabs } from '../Pills';
import { Section } from '../Section';
import { Text } from '../Text';

const PHOTO_SIZE = 56;

export function FoodMenu({ menu }: { menu: MenuItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string>();
  const categories = distinct(menu.map((item) => item.category));
  const category = categories.find((each) => each === chosen) ?? categories[0];
  if (!category) return null;
  const items = menu.filter((item) => item.category === category);
  const hasPhotos = items.some((item) => item.photoUrl);
  return (
    <Section title={t('branches.menu')}>
      <PillTabs
        label={t('branches.menu')}
        options={categories.map((value) => ({ value, label: value }))}
        value={category}
        onChange={setChosen}
      />
      <Card>
        {items.map((item, index) => (
          <View key={`${index} ${item.name}`} style={styles.item}>
            {hasPhotos && <Photo url={item.photoUrl} />}
            <View style={styles.words}>
              <Text variant="label">{item.name}</Text>
              <Text color={colors.brandText}>{formatYen(item.priceYen)}</Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

function Photo({ url }: { url: string | null }): ReactElement {
  const [hasFailed, setFailed] = useState(false);
  if (!url || hasFailed) return <IconBadge name="restaurant-outline" size={PHOTO_SIZE} />;
  return (
    <Image
      testID="menu-photo"
      source={url.startsWith('/') ? API_ORIGIN + url : url}
      accessibilityLabel=""
      onError={() => setFailed(true)}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.card, backgroundColor: colors.tint },
});
