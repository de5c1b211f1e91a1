import { claim } from './claim';
import { coupons } from './coupons';
import { home } from './home';
import { points } from './points';
import { profile } from './profile';
import { rank } from './rank';
import { signIn } from './sign-in';
import { visitSubjects } from './visit-subjects';

export const screenSubjects = { claim, coupons, home, points, profile, rank, signIn, ...visitSubjects };
