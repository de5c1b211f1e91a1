import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/styles/theme';
import type { NearMe } from '@/utils/branches/use-near-me';
import { prefectureText } from '@/utils/branches/wording';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { Notice } from '../Notice';
import { Pill } from '../Pills';
import { Sheet } from '../Sheet';
import { Wrap } from '../Wrap';
import { AreaChoices, type ChoicesProps, FacilityChoices, MachineChoices } from './FilterChoices';
import { SearchField } from './SearchField';

const FILTERS = {
  area: { Choices: AreaChoices, cleared: { prefecture: undefined, area: undefined } },
  machine: { Choices: MachineChoices, cleared: { machine: [] } },
  facility: { Choices: FacilityChoices, cleared: { facility: [] } },
};
type FilterName = keyof typeof FILTERS;

interface BranchFiltersProps extends ChoicesProps {
  nearMe: NearMe;
  matchCount: number;
}

/** The search box and its pills. Each filter opens a sheet, and applies as it is chosen. */
export function BranchFilters({ nearMe, matchCount, ...choices }: BranchFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { filter, onChange } = choices;
  const [open, setOpen] = useState<FilterName>();
  const close = (): void => setOpen(undefined);
  const Choices = open && FILTERS[open].Choices;

  const chosenText = (name: FilterName): string | undefined => {
    if (name === 'area') return filter.area ?? (filter.prefecture && prefectureText(filter.prefecture));
    return filter[name]?.length ? `${t(`branches.filters.${name}`)} ${filter[name].length}` : undefined;
  };

  return (
    <>
      <SearchField value={filter.q ?? ''} onChange={(q) => onChange({ q })} />
      <Wrap style={styles.pills}>
        {(Object.keys(FILTERS) as FilterName[]).map((name) => (
          <Pill
            key={name}
            role="button"
            label={chosenText(name) ?? t(`branches.filters.${name}`)}
            selected={chosenText(name) !== undefined}
            onPress={() => setOpen(name)}
          />
        ))}
        <Pill
          icon="navigate"
          label={t(nearMe.isLocating ? 'branches.locating' : 'branches.nearMe')}
          selected={nearMe.position !== undefined}
          disabled={nearMe.isLocating}
          onPress={nearMe.toggle}
        />
      </Wrap>
      {nearMe.obstacle && <Notice message={t(`branches.location.${nearMe.obstacle}`)} />}
      {open && Choices && (
        <Sheet
          visible
          title={t(`branches.filters.${open}`)}
          onClose={close}
          footer={
            <ButtonPair>
              <Button
                kind="secondary"
                label={t('branches.clear')}
                disabled={!chosenText(open)}
                onPress={() => onChange(FILTERS[open].cleared)}
              />
              <Button label={t('branches.show', { count: matchCount })} onPress={close} />
            </ButtonPair>
          }
        >
          <Choices {...choices} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { columnGap: spacing.xs },
});
