import type { RouteTable } from './route';

export const officeRoutes = {} as const satisfies RouteTable;
