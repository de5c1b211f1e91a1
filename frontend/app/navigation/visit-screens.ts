/** By route name: the two tabs and every screen of `visit-routes.ts`. */
export const visitScreens = {};

/** Runs while a member is signed in, outside any screen. */
export function VisitServices(): null {
  return null;
}
