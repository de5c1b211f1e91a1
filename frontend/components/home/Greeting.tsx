import type { Member } from '@karaoke/domain/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { RankBadge } from '../rank/RankBadge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function Greeting({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCramped } = useLayoutWidth();
  const [initial = ''] = member.displayName;
  return (
    <View style={styles.bar}>
      <View style={isCramped ? styles.wordsAlone : styles.words}>
        <Text variant="caption" muted>
          {t('home.hello')}
        </Text>
        <Text variant="header" heading={1}>
          {t('card.holder', { name: member.displayName })}
        </Text>
      </View>
      <Touchable
        aria-label={t('rank.member', { rank: t(`common.ranks.${member.rankId}`) })}
        onPress={() => navigation.navigate('Rank')}
        style={styles.rank}
      >
        <RankBadge rankId={member.rankId} />
      </Touchable>
      <Touchable
        aria-label={t('home.account')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Account' })}
      >
        <Avatar.Text
          aria-hidden
          size={MIN_TOUCH_SIZE}
          label={initial.toUpperCase()}
          color={colors.onBrand}
          maxFontSizeMultiplier={1}
          labelStyle={styles.initial}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
  wordsAlone: { width: '100%' },
  rank: { justifyContent: 'center' },
  initial: { fontSize: 18, fontWeight: '700' },
});
