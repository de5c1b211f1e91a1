import './no-eval';
import { type ReactNode, useMemo } from 'react';
import { Admin, CustomRoutes, type I18nProvider, memoryStore, Resource } from 'react-admin';
import { Navigate, Route } from 'react-router';
import { queryClient } from '../api';
import { i18n, useLanguage } from '../i18n';
import { theme } from '../theme';
import { BranchCreate, BranchEdit } from './branches/BranchForm';
import { BranchList } from './branches/BranchList';
import { HolidaysScreen } from './chain/HolidaysScreen';
import { RanksScreen } from './chain/RanksScreen';
import { SettingsScreen } from './chain/SettingsScreen';
import { CouponCreate, CouponEdit } from './coupons/CouponForm';
import { CouponList } from './coupons/CouponList';
import { CsvScreen } from './csv/CsvScreen';
import { dataProvider } from './data';
import { Layout } from './Layout';
import { LogScreen } from './log/LogScreen';
import { MemberScreen } from './members/MemberScreen';
import { MemberSearch } from './members/MemberSearch';
import { OutstandingScreen } from './members/OutstandingScreen';
import { StaffCreate, StaffEdit } from './staff/StaffForm';
import { StaffList } from './staff/StaffList';

const store = memoryStore();

/** Screens hand react-admin finished text, so only its own keys are looked up. */
function translate(key: string, values: Record<string, unknown> = {}): string {
  if (!key.startsWith('ra.')) return String(values._ ?? key);
  return i18n.t(key, { ns: 'office', replace: values, defaultValue: String(values._ ?? key) });
}

function ToBranches(): ReactNode {
  return <Navigate to="/office/branches" replace />;
}

export default function Office(): ReactNode {
  const language = useLanguage();
  // A new provider redraws react-admin's texts without remounting a half-filled form.
  const i18nProvider = useMemo<I18nProvider>(
    () => ({ translate, getLocale: () => language, changeLocale: () => Promise.resolve() }),
    [language],
  );
  return (
    <Admin
      basename="/office"
      disableTelemetry
      layout={Layout}
      catchAll={ToBranches}
      {...{ dataProvider, i18nProvider, queryClient, store, theme }}
    >
      <Resource name="branches" list={BranchList} create={BranchCreate} edit={BranchEdit} />
      <Resource name="coupons" list={CouponList} create={CouponCreate} edit={CouponEdit} />
      <Resource name="staff" list={StaffList} create={StaffCreate} edit={StaffEdit} />
      <CustomRoutes>
        <Route path="csv" element={<CsvScreen />} />
        <Route path="ranks" element={<RanksScreen />} />
        <Route path="holidays" element={<HolidaysScreen />} />
        <Route path="settings" element={<SettingsScreen />} />
        <Route path="members" element={<MemberSearch />} />
        <Route path="members/:id" element={<MemberScreen />} />
        <Route path="points" element={<OutstandingScreen />} />
        <Route path="log" element={<LogScreen />} />
      </CustomRoutes>
    </Admin>
  );
}
