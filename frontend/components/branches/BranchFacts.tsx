import { WEEKDAY_NAMES } from '@karaoke/client/format';
import type { Branch } from '@karaoke/domain/contract';
import { FACILITY_TERMS } from '@karaoke/domain/office/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '@/store/language';
import { hoursText, placeText, termText, todaysHoursText } from '@/utils/branches/wording';
import { Card } from '../Card';
import { BranchMap } from '../map/BranchMap';
import { StatusPill } from '../Pills';
import { FigureRow, InfoRow } from '../Rows';
import { Section } from '../Section';
import { Text } from '../Text';
import { Wrap } from '../Wrap';
import { CallRow } from './CallRow';

const MAP_HEIGHT = 180;
const WEEK = [1, 2, 3, 4, 5, 6, 0];

/** Neighbouring days with the same hours share a row. */
function weekRows({ hours }: Branch): { first: number; last: number; text: string }[] {
  const rows: ReturnType<typeof weekRows> = [];
  for (const day of WEEK) {
    const [text, previous] = [hoursText(hours, day), rows.at(-1)];
    if (previous?.text === text) previous.last = day;
    else rows.push({ first: day, last: day, text });
  }
  return rows;
}

/** What the list of branches already knows, so it shows offline for a branch that was never opened. */
export function BranchFacts({
  branch,
  maxPartySize,
}: {
  branch: Branch;
  maxPartySize?: number;
}): ReactElement {
  const { t } = useTranslation();
  const dayNames: readonly string[] = WEEKDAY_NAMES[useLanguage()];
  const rooms = t('branches.rooms', { count: branch.roomCount });
  return (
    <>
      <BranchMap branches={[branch]} height={MAP_HEIGHT} />
      <View>
        <Text variant="heading" heading={2}>
          {branch.name}
        </Text>
        <Wrap>
          <Text muted>{placeText(branch)}</Text>
          <StatusPill icon="time-outline" label={todaysHoursText(branch)} />
        </Wrap>
      </View>
      <Card>
        <InfoRow icon="location-outline" label={t('branches.address')} value={branch.address} />
        <CallRow phone={branch.phone} />
        <InfoRow
          icon="people-outline"
          label={t('branches.roomsLabel')}
          value={maxPartySize ? t('branches.largestRoom', { rooms, count: maxPartySize }) : rooms}
        />
        <InfoRow
          icon="mic-outline"
          label={t('branches.filters.machine')}
          value={branch.machineModels.join(' / ')}
        />
        {branch.facilities.length > 0 && (
          <InfoRow
            icon="sparkles-outline"
            label={t('branches.filters.facility')}
            value={branch.facilities.map((facility) => termText(FACILITY_TERMS[facility])).join(' / ')}
          />
        )}
      </Card>
      <Section title={t('branches.hours')}>
        <Card>
          {weekRows(branch).map(({ first, last, text }) => (
            <FigureRow
              key={first}
              label={
                first === last
                  ? `${dayNames[first]}`
                  : t('branches.span', { from: dayNames[first], to: dayNames[last] })
              }
              value={text}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
