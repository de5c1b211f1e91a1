import { formatDate, formatNumber } from '@karaoke/client/format';
import type { Member } from '@karaoke/domain/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/store/language';
import { FigureTiles } from '../points/FigureTiles';

export function MemberFigures({
  member: { pointBalance, nextRank, nextExpiry },
}: {
  member: Member;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const showHistory = (): void => navigation.navigate('PointsHistory');
  const figures = [
    {
      label: t('common.balance'),
      figure: formatNumber(pointBalance),
      note: t('points.unit'),
      onPress: showHistory,
    },
    {
      label: nextRank
        ? t('home.toRank', { rank: t(`common.ranks.${nextRank.rankId}`) })
        : t('home.toNextRank'),
      figure: nextRank ? formatNumber(nextRank.pointsNeeded) : '–',
      note: t(nextRank ? 'points.unit' : 'home.topRank'),
      onPress: () => navigation.navigate('Rank'),
    },
    {
      label: t('home.expiringNext'),
      figure: nextExpiry ? formatNumber(nextExpiry.points) : '–',
      note: nextExpiry ? formatDate(nextExpiry.lastDay, language) : t('home.noneExpiring'),
      onPress: showHistory,
    },
  ];
  return <FigureTiles isBrand figures={figures} />;
}
