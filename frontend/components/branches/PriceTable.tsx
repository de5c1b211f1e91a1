import { formatYen } from '@karaoke/client/format';
import type { BranchDetail, PriceRow } from '@karaoke/domain/contract';
import { DAY_TYPE_TERMS } from '@karaoke/domain/office/terms';
import { DAY_TYPES, type DayType, PRICE_UNITS } from '@karaoke/domain/vocabulary';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { termText, timeSpanText } from '@/utils/branches/wording';
import { Card } from '../Card';
import { PillTabs } from '../Pills';
import { Section } from '../Section';
import { Text } from '../Text';

const PRICE_COLUMN_WIDTH = 64;

export function PriceTable({ branch }: { branch: BranchDetail }): ReactElement {
  const { t } = useTranslation();
  const [dayType, setDayType] = useState<DayType>('weekday');
  const rows = PRICE_UNITS.flatMap((unit) =>
    branch.prices.filter((row) => row.dayType === dayType && row.unit === unit),
  );
  return (
    <Section title={t('branches.prices')}>
      <PillTabs
        label={t('branches.prices')}
        options={DAY_TYPES.map((value) => ({ value, label: termText(DAY_TYPE_TERMS[value]) }))}
        value={dayType}
        onChange={setDayType}
      />
      <Card>
        {rows.length > 0 ? <Rows rows={rows} /> : <Text>{t('branches.noPrices')}</Text>}
        <Text variant="caption" muted>
          {t('branches.priceNote')}
          {'\n'}
          {t(branch.fridayIsWeekend ? 'branches.weekendDaysWithFriday' : 'branches.weekendDays')}
        </Text>
      </Card>
    </Section>
  );
}

function Rows({ rows }: { rows: PriceRow[] }): ReactElement {
  const { t } = useTranslation();
  const { textScale, isCramped } = useLayoutWidth();
  const band = isCramped ? styles.bandAbove : styles.band;
  const price = [styles.price, { minWidth: PRICE_COLUMN_WIDTH * Math.min(textScale, 1.8) }];
  return (
    <View role="table" aria-label={t('branches.prices')}>
      <View role="row" style={styles.row}>
        {(['band', 'member', 'regular'] as const).map((column) => (
          <Text
            key={column}
            role="columnheader"
            variant="caption"
            muted
            style={column === 'band' ? band : price}
          >
            {t(`branches.${column}`)}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View key={row.unit + row.bandStart + row.bandEnd} role="row" style={styles.row}>
          <View role="rowheader" style={band}>
            <Text variant="label">{timeSpanText(row.bandStart, row.bandEnd)}</Text>
            <Text variant="caption" muted>
              {t(`branches.units.${row.unit}`)}
            </Text>
          </View>
          <Text role="cell" variant="section" color={colors.brandText} style={price}>
            {formatYen(row.memberYen)}
          </Text>
          <Text role="cell" muted style={price}>
            {formatYen(row.regularYen)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  band: { flex: 1 },
  bandAbove: { width: '100%' },
  price: { textAlign: 'right' },
});
