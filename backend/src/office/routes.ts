import type { Handlers } from '../http/call';

export const officeHandlers = {} satisfies Partial<Handlers>;
