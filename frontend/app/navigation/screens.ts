import { screenSubjects } from '@/locales/screen-subjects';
import { addSubjects } from '@/utils/i18n';
import { AccountScreen } from '../account/account';
import { EditProfileScreen } from '../account/edit-profile';
import { BookingScreen } from '../bookings/booking';
import { BookingDetailScreen } from '../bookings/booking-detail';
import { MyBookingsScreen } from '../bookings/my-bookings';
import { BranchDetailScreen } from '../branches/branch-detail';
import { BranchSearchScreen } from '../branches/branch-search';
import { CouponDetailScreen } from '../coupon-detail';
import { CouponsScreen } from '../coupons';
import { HomeScreen } from '../home';
import { PointsHistoryScreen } from '../points-history';
import { RankScreen } from '../rank';
import { ScanBillScreen } from '../scan-bill';
import { NewProfileScreen } from '../sign-in/new-profile';
import { SignInCodeScreen } from '../sign-in/sign-in-code';
import { WelcomeScreen } from '../sign-in/welcome';
import type { RootParams, TabName } from './routes';

export { MemberServices } from '../member-services';

addSubjects(screenSubjects);

/**
 * Every screen but the card, as one download. Metro loads what two downloads share up front,
 * so splitting this further would make the card wait for it.
 */
export const screens = {
  Welcome: WelcomeScreen,
  SignInCode: SignInCodeScreen,
  NewProfile: NewProfileScreen,
  Home: HomeScreen,
  Coupons: CouponsScreen,
  CouponDetail: CouponDetailScreen,
  ScanBill: ScanBillScreen,
  PointsHistory: PointsHistoryScreen,
  Rank: RankScreen,
  Branches: BranchSearchScreen,
  BranchDetail: BranchDetailScreen,
  Booking: BookingScreen,
  MyBookings: MyBookingsScreen,
  BookingDetail: BookingDetailScreen,
  Account: AccountScreen,
  EditProfile: EditProfileScreen,
} satisfies Record<Exclude<keyof RootParams | TabName, 'Tabs' | 'Card'>, unknown>;
