import { account } from './account';
import { bookings } from './bookings';
import { branches } from './branches';
import { claim } from './claim';
import { coupons } from './coupons';
import { home } from './home';
import { points } from './points';
import { profile } from './profile';
import { rank } from './rank';
import { signIn } from './sign-in';

export const screenSubjects = {
  account,
  bookings,
  branches,
  claim,
  coupons,
  home,
  points,
  profile,
  rank,
  signIn,
};
