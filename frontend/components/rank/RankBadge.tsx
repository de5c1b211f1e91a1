import type { RankId } from '@karaoke/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rankColors } from '@/styles/theme';
import { IconBadge, type IconName } from '../Icon';
import { StatusPill } from '../Pills';

const ICONS: Record<RankId, IconName> = {
  regular: 'musical-notes',
  silver: 'medal',
  gold: 'trophy',
  platinum: 'diamond',
};

export function RankBadge({ rankId }: { rankId: RankId }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`common.ranks.${rankId}`)} icon={ICONS[rankId]} palette={rankColors[rankId]} />;
}

export function RankEmblem({ rankId, size }: { rankId: RankId; size: number }): ReactElement {
  return <IconBadge name={ICONS[rankId]} size={size} palette={rankColors[rankId]} round />;
}
