import { account } from './account';
import { bookings } from './bookings';
import { branches } from './branches';

/** The text of branches, bookings and the account. */
export const visitSubjects = { account, bookings, branches };
