import type { NavigatorScreenParams } from '@react-navigation/native';
import type { createNativeStackNavigator, NativeStackScreenProps } from '@react-navigation/native-stack';

export const TAB_PATHS = {
  Home: '',
  Branches: 'branches',
  Card: 'card',
  Coupons: 'coupons',
  Account: 'account',
};

export type TabName = keyof typeof TAB_PATHS;
export type TabParams = Record<TabName, undefined>;

type MemberParams = {
  ScanBill: { code?: string } | undefined;
  PointsHistory: undefined;
  Rank: undefined;
  CouponDetail: { id: string };
  BranchDetail: { branchId: string };
  Booking: { branchId?: string; bookingId?: string } | undefined;
  MyBookings: undefined;
  BookingDetail: { bookingId: string };
  EditProfile: undefined;
};

/** The screens that open above the tabs, with their addresses. */
export const MEMBER_PATHS: Record<keyof MemberParams, string> = {
  ScanBill: 'claim/:code?',
  PointsHistory: 'points',
  Rank: 'rank',
  CouponDetail: 'coupons/:id',
  BranchDetail: 'branches/:branchId',
  Booking: 'book',
  MyBookings: 'bookings',
  BookingDetail: 'bookings/:bookingId',
  EditProfile: 'account/profile',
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
