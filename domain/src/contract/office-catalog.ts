import { z } from 'zod';
import { parseRegistrationNo } from '../input/registration-no';
import { BRANCH } from '../limits';
import { OFFICE, SHEETS } from '../office/vocabulary';
import { PREFECTURE_NAMES } from '../prefectures';
import { FACILITIES, LANGUAGES, RANK_IDS } from '../vocabulary';
import { BranchDetail, MenuItem, OpeningHours, PriceRow, Room } from './branches';
import { Coupon } from './coupons';
import { DayInput, IdParams, IsoDate, list, PhoneInput, RankId, Slug, text, typed, VERSION } from './fields';
import type { RouteTable } from './route';

/** Six decimals are about 10 cm, and as many as Excel writes back unchanged. */
function degrees(min: number, max: number): z.ZodType<number, number> {
  return z
    .number()
    .min(min)
    .max(max)
    .transform((value) => Number(value.toFixed(6)));
}

export const BranchInput = z.object({
  id: Slug,
  name: text(60),
  prefecture: z.enum(PREFECTURE_NAMES),
  area: text(40),
  address: text(200),
  lat: degrees(20, 46),
  lng: degrees(122, 154),
  phone: PhoneInput,
  fridayIsWeekend: z.boolean(),
  facilities: z
    .array(z.enum(FACILITIES))
    .max(50)
    .transform((chosen) => FACILITIES.filter((facility) => chosen.includes(facility))),
  hours: z.array(OpeningHours).max(7),
  rooms: z.array(Room).max(BRANCH.maxRooms),
  prices: z.array(PriceRow).max(BRANCH.maxPriceRows),
  menu: z.array(MenuItem).max(BRANCH.maxMenuItems),
});

export const OfficeBranch = BranchDetail.omit({
  machineModels: true,
  roomCount: true,
  maxPartySize: true,
}).extend({
  rooms: z.array(Room),
  ...VERSION,
});
export type OfficeBranch = z.infer<typeof OfficeBranch>;

export const BranchSummary = BranchDetail.pick({
  id: true,
  name: true,
  prefecture: true,
  area: true,
  roomCount: true,
}).extend({ priceCount: z.int(), menuCount: z.int() });
export type BranchSummary = z.infer<typeof BranchSummary>;

export const CouponInput = Coupon.extend({ validFrom: DayInput, validTo: DayInput });
const OfficeCoupon = Coupon.extend(VERSION);

export const RanksInput = z.object({
  ranks: z
    .array(
      z.object({
        id: RankId,
        minLifetimePoints: z.int().min(0).max(100_000_000),
        earnMultiplier: z
          .number()
          .min(0.01)
          .max(10)
          .refine((value) => Math.round(value * 100) / 100 === value, 'can have at most two decimals'),
        perkCouponIds: z.array(Slug).max(20),
      }),
    )
    .refine(
      (ranks) => ranks.map(({ id }) => id).join() === RANK_IDS.join(),
      `must be ${RANK_IDS.join(', ')}, in that order`,
    ),
});
export type RanksInput = z.infer<typeof RanksInput>;

export const HolidaysInput = z.object({
  holidays: z.array(z.object({ date: DayInput, name: text(40) })).max(OFFICE.maxHolidays),
});
const Holidays = z.object({ holidays: z.array(z.object({ date: IsoDate, name: z.string() })), ...VERSION });

export const SettingsInput = z.object({
  name: text(60),
  registrationNo: typed(parseRegistrationNo, 'T and 13 digits'),
  limitClaims: z.boolean().describe('Whether a bill can be claimed only as often as it has guests'),
});
const Settings = SettingsInput.extend({ name: z.string(), registrationNo: z.string(), ...VERSION });

export const ImportResult = z.object({
  added: z.int(),
  changed: z.int(),
  removed: z.int(),
  moved: z.int().describe('Rows that only change their place in the order'),
  unchanged: z.int(),
  branchIds: z.array(z.string()).describe('The branches that change'),
  ignoredHeaders: z.array(z.string()),
  version: z
    .string()
    .describe('Of the data that the file meets; send it back to apply what a preview showed'),
});
export type ImportResult = z.infer<typeof ImportResult>;

const SheetParams = z.object({ sheet: z.enum(SHEETS) });
const BRANCH_BYTES = 1024 * 1024;
const BASE64_FILE_BYTES = Math.ceil(OFFICE.maxFileBytes / 3) * 4;

const access = 'operator';
const creation = { access, status: 201, refusals: ['already_exists', 'edit_refused'] } as const;
const edit = { access, refusals: ['edit_conflict', 'edit_refused'] } as const;
const deletion = { access, params: IdParams, refusals: ['edit_refused'] } as const;

export const officeCatalogRoutes = {
  'GET /office/branches': { summary: 'Every branch, open or not', access, response: list(BranchSummary) },
  'POST /office/branches': {
    summary: 'Add a branch',
    ...creation,
    body: BranchInput,
    bodyLimitBytes: BRANCH_BYTES,
    response: OfficeBranch,
  },
  'GET /office/branches/:id': {
    summary: 'A branch to edit',
    access,
    params: IdParams,
    response: OfficeBranch,
  },
  'PUT /office/branches/:id': {
    summary: 'Save a branch with its hours, rooms, prices and menu',
    ...edit,
    params: IdParams,
    body: BranchInput.omit({ id: true }).extend(VERSION),
    bodyLimitBytes: BRANCH_BYTES,
    response: OfficeBranch,
  },
  'DELETE /office/branches/:id': { summary: 'Delete a branch that nothing refers to', ...deletion },

  'GET /office/csv/:sheet': {
    summary: 'Export a sheet; save `text` as UTF-8',
    access,
    params: SheetParams,
    query: z.object({ language: z.enum(LANGUAGES).default('ja') }),
    response: z.object({ filename: z.string(), text: z.string() }),
  },
  'POST /office/csv/:sheet': {
    summary: 'Import a sheet, all or nothing',
    ...edit,
    params: SheetParams,
    body: z.object({
      file: z.base64().max(BASE64_FILE_BYTES).describe("The file's bytes"),
      preview: z.boolean().default(false).describe('Check and count, but change nothing'),
      version: VERSION.version.optional(),
    }),
    bodyLimitBytes: BASE64_FILE_BYTES + 1024,
    response: ImportResult,
  },

  'GET /office/coupons': { summary: 'Every coupon, last to end first', access, response: list(OfficeCoupon) },
  'POST /office/coupons': { summary: 'Add a coupon', ...creation, body: CouponInput, response: OfficeCoupon },
  'PUT /office/coupons/:id': {
    summary: 'Save a coupon',
    ...edit,
    params: IdParams,
    body: CouponInput.omit({ id: true }).extend(VERSION),
    response: OfficeCoupon,
  },
  'DELETE /office/coupons/:id': { summary: 'Delete a coupon that no member has been given', ...deletion },

  'GET /office/ranks': { summary: 'The rank rules', access, response: RanksInput.extend(VERSION) },
  'PUT /office/ranks': {
    summary: 'Save the rank rules and perks',
    ...edit,
    body: RanksInput.extend(VERSION),
    response: RanksInput.extend(VERSION),
  },
  'GET /office/holidays': { summary: 'The extra dates with holiday prices', access, response: Holidays },
  'PUT /office/holidays': {
    summary: 'Save the extra holidays',
    ...edit,
    body: HolidaysInput.extend(VERSION),
    response: Holidays,
  },
  'GET /office/settings': { summary: "The chain's settings", access, response: Settings },
  'PUT /office/settings': {
    summary: "Save the chain's settings",
    ...edit,
    body: SettingsInput.extend(VERSION),
    response: Settings,
  },
} as const satisfies RouteTable;
