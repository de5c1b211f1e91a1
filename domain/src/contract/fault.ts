import { z } from 'zod';
import { FAULT_KINDS } from '../office/vocabulary';
import { DAY_TYPES } from '../vocabulary';
import { DateTime } from './fields';

/** One reason why an edit or an import was refused, as data that a client words in its own language. */
export const Fault = z
  .object({
    field: z.string().describe('The path of the value at fault, such as `rooms.2.capacity`'),
    row: z.int().describe('In a file: the row as a spreadsheet numbers it'),
    column: z.string().describe("In a file: the column's letter"),
    header: z.string().describe("In a file: the column's header"),
    value: z.string(),
    limit: z.number(),
    branchId: z.string(),
    day: z.int().describe('0 is Sunday'),
    dayType: z.enum(DAY_TYPES),
    time: z.string(),
    room: z.string(),
    bookingNo: z.string().describe('The booking in the way; without it, a seated party is'),
    at: DateTime,
  })
  .partial()
  .extend({ kind: z.enum(FAULT_KINDS) });
export type Fault = z.infer<typeof Fault>;
