import type { NavigatorScreenParams } from '@react-navigation/native';
import type { createNativeStackNavigator, NativeStackScreenProps } from '@react-navigation/native-stack';
import { VISIT_PATHS, type VisitParams } from './visit-routes';

export const TAB_PATHS = {
  Home: '',
  Branches: 'branches',
  Card: 'card',
  Coupons: 'coupons',
  Account: 'account',
};

export type TabName = keyof typeof TAB_PATHS;
export type TabParams = Record<TabName, undefined>;

type MemberParams = VisitParams & {
  ScanBill: { code?: string } | undefined;
  PointsHistory: undefined;
  Rank: undefined;
  CouponDetail: { id: string };
};

/** The screens that open above the tabs, with their addresses. */
export const MEMBER_PATHS: Record<keyof MemberParams, string> = {
  ScanBill: 'claim/:code?',
  PointsHistory: 'points',
  Rank: 'rank',
  CouponDetail: 'coupons/:id',
  ...VISIT_PATHS,
};

export type RootParams = MemberParams & {
  Welcome: undefined;
  SignInCode: undefined;
  NewProfile: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

type RootStack = ReturnType<typeof createNativeStackNavigator<RootParams>>;

// Types `useNavigation()` everywhere.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {
    Screen: RootStack['Screen'];
  }
}
