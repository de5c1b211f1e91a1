import { z } from 'zod';
import { BILL } from '../limits';
import { DAY_TYPES, FACILITIES, PRICE_UNITS } from '../vocabulary';
import { IdParams, list, paragraphs, PriceYen, repeatable, text, TimeOfDay } from './fields';
import type { RouteTable } from './route';

export const OpeningHours = z.object({
  day: z.int().min(0).max(6).describe('0 is Sunday; a day without a row is closed'),
  open: TimeOfDay,
  close: TimeOfDay.describe('At or before `open` means the next day'),
});
export type OpeningHours = z.infer<typeof OpeningHours>;

export const Room = z.object({
  name: text(20).describe('Unique in its branch; it is the `roomId` of a bill'),
  capacity: z.int().min(1).max(BILL.maxGuests),
  machine: text(40),
});
export type Room = z.infer<typeof Room>;

export const PriceRow = z.object({
  dayType: z.enum(DAY_TYPES),
  bandStart: TimeOfDay,
  bandEnd: TimeOfDay,
  unit: z.enum(PRICE_UNITS),
  memberYen: PriceYen,
  regularYen: PriceYen,
});
export type PriceRow = z.infer<typeof PriceRow>;

export const MenuItem = z.object({
  category: text(30),
  name: text(60),
  priceYen: PriceYen,
  photoUrl: text(500)
    .regex(/^(https:\/\/|\/(?![/\\]))\S+$/, 'must be an https address or a path on this server')
    .nullable(),
});
export type MenuItem = z.infer<typeof MenuItem>;

export const Branch = z.object({
  id: z.string(),
  name: z.string(),
  prefecture: z.string(),
  area: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  hours: z.array(OpeningHours),
  machineModels: z.array(z.string()),
  facilities: z.array(z.enum(FACILITIES)),
  roomCount: z.int(),
});
export type Branch = z.infer<typeof Branch>;

export const BranchDetail = Branch.extend({
  fridayIsWeekend: z.boolean(),
  maxPartySize: z.int(),
  prices: z.array(PriceRow),
  menu: z.array(MenuItem),
});
export type BranchDetail = z.infer<typeof BranchDetail>;

export const branchRoutes = {
  'GET /chain': { summary: "The chain's name", access: 'public', response: z.object({ name: z.string() }) },
  'GET /branches': {
    summary: 'Search branches: any of the machines, all of the facilities',
    access: 'public',
    query: z
      .object({
        prefecture: paragraphs(40),
        area: paragraphs(40),
        q: paragraphs(60).describe('Part of a name, area or address'),
        machine: repeatable(text(40)),
        facility: repeatable(text(40)),
      })
      .partial(),
    response: list(Branch),
  },
  'GET /branches/:id': {
    summary: 'A branch with its prices and menu',
    access: 'public',
    params: IdParams,
    response: BranchDetail,
  },
  'GET /me/favourites': {
    summary: 'Favourite branches',
    access: 'member',
    response: list(z.object({ branchId: z.string() })),
  },
  'PUT /me/favourites/:id': { summary: 'Favourite a branch', access: 'member', params: IdParams },
  'DELETE /me/favourites/:id': { summary: 'Unfavourite a branch', access: 'member', params: IdParams },
} as const satisfies RouteTable;
