/** The screens for branches, bookings and the account that open above the tabs. */
export type VisitParams = {
  BranchDetail: { branchId: string };
  Booking: { branchId?: string; bookingId?: string } | undefined;
  MyBookings: undefined;
  BookingDetail: { bookingId: string };
  EditProfile: undefined;
};

export const VISIT_PATHS: Record<keyof VisitParams, string> = {
  BranchDetail: 'branches/:branchId',
  Booking: 'book',
  MyBookings: 'bookings',
  BookingDetail: 'bookings/:bookingId',
  EditProfile: 'account/profile',
};
