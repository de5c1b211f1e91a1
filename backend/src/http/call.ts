import type {
  Access,
  Member,
  RouteName,
  RouteRequest,
  RouteResponse,
  Routes,
  Staff,
} from '@karaoke/domain/contract';
import type { Account } from '@karaoke/domain/ledger';
import type { Instant } from '@karaoke/domain/time';
import type { Catalog } from '../catalog/catalog';
import type { Services } from '../services';
import type { Once } from './idempotency';

/** What an operation works with: the services, one reading of the clock, and the current catalog. */
export interface Context extends Omit<Services, 'now'> {
  now: Instant;
  catalog: Catalog;
}

export interface Profile extends Pick<
  Member,
  'id' | 'email' | 'displayName' | 'phone' | 'birthDate' | 'memberNo'
> {
  createdAt: Instant;
}

/** Someone who entered a sign-in code. `pendingEmail` is null once they have a profile. */
export interface VerifiedCaller {
  sessionHash: string;
  pendingEmail: string | null;
}

export interface MemberCaller {
  profile: Profile;
  /** As stored when the request began: fine to show after `expire`, never to decide a write on. */
  account: Account;
}

export interface StaffCaller {
  sessionHash: string;
  staff: Staff;
}

export interface BranchStaffCaller extends StaffCaller {
  branchId: string;
}

export interface Callers extends Record<Access, object> {
  public: object;
  verified: VerifiedCaller;
  member: MemberCaller;
  staff: StaffCaller;
  counter: BranchStaffCaller;
  manager: BranchStaffCaller;
  operator: StaffCaller;
}

export interface Admission {
  caller: Callers[Access];
  /** Scopes idempotency keys. */
  callerId: string;
  catalog: Catalog;
}

export type Admit = (access: Access, token: string | undefined) => Promise<Admission>;

export type Call<Name extends RouteName> = Context &
  RouteRequest<Name> &
  Callers[Routes[Name]['access']] & { once: Once; ip: () => string };

export type Handlers = {
  [Name in RouteName]: (call: Call<Name>) => RouteResponse<Name> | Promise<RouteResponse<Name>>;
};
