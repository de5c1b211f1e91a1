import { z } from 'zod';
import { parseDate } from '../input/date';
import { parseEmail } from '../input/email';
import { parsePhone } from '../input/phone';
import { compact } from '../input/text';
import { BILL, CODE_DIGITS } from '../limits';
import { RANK_IDS } from '../vocabulary';

const EARLIEST = Date.parse('2000-01-01');
const LATEST = Date.parse('2200-01-01');

/** Control characters and lone surrogates, which PostgreSQL or a receipt printer would choke on. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;

function printable(schema: z.ZodString): z.ZodString {
  return schema.refine((value) => !UNPRINTABLE.test(value), 'must not hold control characters');
}

/** One line of text. */
export function text(maxLength: number): z.ZodString {
  return printable(z.string().trim().min(1).max(maxLength));
}

/** Unlike other text, it keeps its outer spaces. */
export function password(minLength: number): z.ZodString {
  return printable(z.string().min(minLength).max(200));
}

/** Text that may be empty or run over several lines. */
export function paragraphs(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !UNPRINTABLE.test(value.replace(/\r?\n/g, '')), 'must not hold control characters');
}

/** Text as a person types it, read by `parse` into its one clean form. */
export function typed<T>(parse: (typed: string) => T | null, expected: string): z.ZodType<T, string> {
  return z
    .string()
    .max(300)
    .transform((value, context) => {
      const parsed = parse(value);
      if (parsed === null) context.addIssue({ code: 'custom', message: `must be ${expected}` });
      return parsed ?? z.NEVER;
    });
}

export const EmailInput = typed(parseEmail, 'an email address');
export const PhoneInput = typed(parsePhone, 'a Japanese phone number');
export const DateInput = typed(parseDate, 'a real date, year first, such as 1990-04-01');

/** A date that a calendar of visits can hold. */
export const DayInput = DateInput.refine(
  (date) => Date.parse(date) >= EARLIEST && Date.parse(date) < LATEST,
  'must lie between 2000 and 2199',
);

export const InstantInput = z.iso
  .datetime({ offset: true })
  .or(z.iso.datetime({ offset: true, precision: -1 }))
  .transform((value) => Date.parse(value))
  .refine((at) => at >= EARLIEST && at < LATEST, 'must lie between 2000 and 2199');

export const MemberNoInput = typed(
  (value) => new RegExp(`^\\d{${CODE_DIGITS.member}}$`).exec(compact(value))?.[0] ?? null,
  `${CODE_DIGITS.member} digits`,
);

export const DateTime = z.iso.datetime({ offset: true });
export const IsoDate = z.iso.date();
export const TimeOfDay = z.iso.time({ precision: -1 });
export const Yen = z.int().min(0).max(BILL.maxTotalYen);
export const PriceYen = z.int().min(0).max(BILL.maxPriceYen);
export const RankId = z.enum(RANK_IDS);
export const Reason = text(BILL.maxReasonLength);

/** The id of a branch or a coupon, chosen by the back office. */
export const Slug = z
  .string()
  .regex(/^[a-z0-9][a-z0-9_-]{0,39}$/, 'must be lower-case letters, digits, - or _');

/** An edit names the version that it began from, so that it cannot undo another's unseen. */
export const VERSION = { version: text(64).describe('As last read') };

export const IdParams = z.object({ id: text(64) });

export const PageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,9}$/, 'must be the `next` of an earlier page')
    .transform((cursor) => (cursor ? Number(cursor) : undefined))
    .optional(),
  limit: z.coerce.number<number | string>().int().min(1).max(200).default(50),
});

export function list<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

/** A query parameter that may be given once, several times, or once with commas. */
export function repeatable(item: z.ZodType<string, string>): z.ZodType<string[], string | string[]> {
  return z
    .union([z.string(), z.array(z.string())])
    .transform((values) =>
      [values]
        .flat()
        .flatMap((value) => value.split(','))
        .filter(Boolean),
    )
    .pipe(z.array(item).max(50));
}
