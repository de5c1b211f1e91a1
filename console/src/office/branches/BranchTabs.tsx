import { WEEK } from '@karaoke/domain/office/columns';
import { PREFECTURE_NAMES } from '@karaoke/domain/prefectures';
import { DAY_TYPES, FACILITIES, PRICE_UNITS } from '@karaoke/domain/vocabulary';
import { Stack, Tab, Tabs } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { CheckboxGroupInput } from 'react-admin';
import { Row, Rows, Select, Text, Toggle } from '../parts/inputs';
import { Hint } from '../parts/Screen';
import { useWords } from '../wording';
import { choicesOf } from '../wording/values';

const TABS = ['details', 'hours', 'prices', 'rooms', 'menu'] as const;
type TabName = (typeof TABS)[number];

function Details({ isNew }: { isNew?: boolean }): ReactNode {
  const t = useWords();
  return (
    <>
      <Row>
        <Text source="id" readOnly={!isNew} helperText={isNew ? t('idHint') : undefined} />
        <Text source="name" label={t('branches.name')} />
        <Text source="phone" />
      </Row>
      <Row>
        <Select source="prefecture" choices={choicesOf(t, 'prefecture', PREFECTURE_NAMES)} />
        <Text source="area" />
      </Row>
      <Text source="address" />
      <Row>
        <Text source="lat" />
        <Text source="lng" />
      </Row>
      <CheckboxGroupInput
        source="facilities"
        label={t('fields.facilities')}
        helperText={false}
        choices={choicesOf(t, 'facilities', FACILITIES)}
      />
    </>
  );
}

function Lists({ tab }: { tab: Exclude<TabName, 'details'> }): ReactNode {
  const t = useWords();
  switch (tab) {
    case 'hours':
      return (
        <Rows source="hours">
          <Select source="day" choices={choicesOf(t, 'day', WEEK)} />
          <Text source="open" />
          <Text source="close" />
        </Rows>
      );
    case 'prices':
      return (
        <>
          <Toggle source="fridayIsWeekend" />
          <Rows source="prices">
            <Select source="dayType" choices={choicesOf(t, 'dayType', DAY_TYPES)} />
            <Select source="unit" choices={choicesOf(t, 'unit', PRICE_UNITS)} />
            <Text source="bandStart" />
            <Text source="bandEnd" />
            <Text source="memberYen" />
            <Text source="regularYen" />
          </Rows>
        </>
      );
    case 'rooms':
      return (
        <Rows source="rooms" ordered>
          <Text source="name" label={t('branches.roomName')} />
          <Text source="capacity" />
          <Text source="machine" />
        </Rows>
      );
    case 'menu':
      return (
        <Rows source="menu" ordered>
          <Text source="category" />
          <Text source="name" label={t('branches.itemName')} />
          <Text source="priceYen" />
          <Text source="photoUrl" />
        </Rows>
      );
  }
}

/** One form over several tabs, since hours, prices and rooms are checked against each other. */
export function BranchTabs({ isNew }: { isNew?: boolean }): ReactNode {
  const t = useWords();
  const [tab, setTab] = useState<TabName>('details');
  return (
    <>
      <Tabs
        value={tab}
        onChange={(_, chosen: TabName) => setTab(chosen)}
        sx={{ mt: -1.5, borderBottom: 1, borderColor: 'divider' }}
      >
        {TABS.map((name) => (
          <Tab key={name} value={name} label={t(`fields.${name}`)} />
        ))}
      </Tabs>
      <Stack
        key={tab}
        role="tabpanel"
        aria-label={t(`fields.${tab}`)}
        sx={{ gap: tab === 'details' ? 2.5 : 1 }}
      >
        {tab === 'details' ? (
          <Details isNew={isNew} />
        ) : (
          <>
            <Hint>{t(`branches.hints.${tab}`)}</Hint>
            <Lists tab={tab} />
          </>
        )}
      </Stack>
    </>
  );
}
