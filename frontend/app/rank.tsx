import { formatDate } from '@karaoke/client/format';
import type { Member } from '@karaoke/domain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { RankEmblem } from '@/components/rank/RankBadge';
import { RankProgress } from '@/components/rank/RankProgress';
import { TierCard } from '@/components/rank/TierCard';
import { FigureRow } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { QueryView, StaleNotice } from '@/components/States';
import { Text } from '@/components/Text';
import { useLanguage } from '@/store/language';
import { spacing } from '@/styles/theme';
import { useQuery } from '@/utils/use-query';
import { pointsText } from '@/utils/wording';

export function RankScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useQuery('GET /me');
  const ranks = useQuery('GET /ranks');
  return (
    <Screen back title={t('rank.title')} onRefresh={() => Promise.all([member.refresh(), ranks.refresh()])}>
      <StaleNotice queries={[member, ranks]} />
      <QueryView query={member} hideStale>
        {(data) => <Standing member={data} />}
      </QueryView>
      <QueryView query={ranks} hideStale>
        {({ items }) =>
          items.map((rank) => <TierCard key={rank.id} rank={rank} isOwn={rank.id === member.data?.rankId} />)
        }
      </QueryView>
      <Text variant="caption" muted>
        {t('rank.rule')}
      </Text>
    </Screen>
  );
}

function Standing({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { rankId, rankFall } = member;
  return (
    <Card>
      <View style={styles.emblem}>
        <RankEmblem rankId={rankId} size={64} />
        <Text variant="heading" centered>
          {t('rank.member', { rank: t(`common.ranks.${rankId}`) })}
        </Text>
      </View>
      <FigureRow label={t('rank.lastYear')} value={pointsText(member.lifetimePoints)} />
      <RankProgress member={member} />
      {rankFall && (
        <Notice
          icon="calendar-outline"
          message={t('rank.falls', {
            date: formatDate(rankFall.on, language),
            rank: t(`common.ranks.${rankFall.rankId}`),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', gap: spacing.sm },
});
