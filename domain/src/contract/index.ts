import type { z } from 'zod';
import { bookingRoutes } from './bookings';
import { branchRoutes } from './branches';
import { counterRoutes } from './counter';
import { couponRoutes } from './coupons';
import { memberRoutes } from './members';
import { officeRoutes } from './office';
import { pointRoutes } from './points';
import { staffRoutes } from './staff';

export * from './bills';
export * from './bookings';
export * from './branches';
export * from './counter';
export * from './coupons';
export * from './members';
export * from './office';
export * from './points';
export * from './problem';
export * from './route';
export * from './staff';

/** The whole API, keyed by method and path below `/api/v1`. */
export const routes = {
  ...memberRoutes,
  ...pointRoutes,
  ...couponRoutes,
  ...branchRoutes,
  ...bookingRoutes,
  ...staffRoutes,
  ...counterRoutes,
  ...officeRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type RequestPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<Name extends RouteName> = {
  -readonly [Part in RequestPart & keyof Routes[Name]]: z.input<Routes[Name][Part]>;
};

/** What a handler receives: the input, checked and cleaned. */
export type RouteRequest<Name extends RouteName> = {
  [Part in RequestPart & keyof Routes[Name]]: z.output<Routes[Name][Part]>;
};

export type RouteResponse<Name extends RouteName> = Routes[Name] extends { response: infer Response }
  ? z.output<Response>
  : void;
