/** From a file's bytes to rows of named cells. */
import type { Fault } from '@karaoke/domain/contract';
import { refusalOf, refuseFaults } from '@karaoke/domain/office/faults';
import { termReader, type Terms } from '@karaoke/domain/office/terms';
import { OFFICE } from '@karaoke/domain/office/vocabulary';
import { CsvError, parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Trimmed, by field. A column that the file or the row lacks is undefined. */
  cells: Record<string, string | undefined>;
}

export interface Table {
  rows: Row[];
  ignoredHeaders: string[];
  /** The fault with the place and the content of a cell. */
  at(row: Row, field: string, fault: Fault): Fault;
}

const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_ROWS = 30;
/** Only a quote that is never closed makes a row this long. */
const MAX_ROW_BYTES = 64 * 1024;
const VALUE_SHOWN_LENGTH = 80;
const OPTIONAL_FIELDS = ['branchName', 'photoUrl'];
const DECODER_LABELS = { UTF8: 'utf-8', SJIS: 'shift_jis', UTF16: 'utf-16le' };
const LENIENT = { relax_column_count: true, relax_quotes: true, record_delimiter: ['\r\n', '\n', '\r'] };

function decode(bytes: Buffer): string {
  const encoding = Encoding.detect(bytes, ['UTF8', 'SJIS', 'UTF16']) as keyof typeof DECODER_LABELS;
  try {
    return new TextDecoder(DECODER_LABELS[encoding], { fatal: true }).decode(bytes);
  } catch {
    throw refusalOf([{ kind: 'not_csv' }]);
  }
}

function records(text: string, delimiter: string): string[][] {
  try {
    return parse(text, {
      ...LENIENT,
      delimiter,
      max_record_size: MAX_ROW_BYTES,
      to: HEADER_WITHIN_ROWS + OFFICE.maxFileRows + 1,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw refusalOf([{ kind: 'unclosed_quote', row: Number(error.records) + 1 }]);
  }
}

/** The header is the row, under whichever delimiter, that names the most columns. Titles may stand above it. */
function findHeader(
  text: string,
  fieldOf: (header: string) => string | undefined,
): { delimiter: string; index: number } {
  const start = text.slice(0, MAX_ROW_BYTES);
  const [best] = DELIMITERS.flatMap((delimiter) =>
    parse(start, { ...LENIENT, delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true }).map(
      (cells, index) => ({
        delimiter,
        index,
        known: new Set(cells.map(fieldOf).filter(Boolean)).size,
      }),
    ),
  ).sort((one, other) => other.known - one.known);
  if (!best || best.known < 2) throw refusalOf([{ kind: 'no_header' }]);
  return best;
}

function columnLetter(index: number): string {
  return (
    (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
  );
}

function shown(cell: string): string {
  return [...cell.slice(0, 2 * VALUE_SHOWN_LENGTH)].slice(0, VALUE_SHOWN_LENGTH).join('');
}

export function readTable(bytes: Buffer, columns: Terms): Table {
  const [text, fieldOf] = [decode(bytes), termReader(columns)];
  const { delimiter, index: headerIndex } = findHeader(text, fieldOf);
  const [headers = [], ...body] = records(text, delimiter).slice(headerIndex);
  if (body.length > OFFICE.maxFileRows)
    throw refusalOf([{ kind: 'too_many_rows', limit: OFFICE.maxFileRows }]);

  const faults: Fault[] = [];
  const headerRow = headerIndex + 1;
  const indexes = new Map<string, number>();
  const placeOf = (index: number): Partial<Fault> => ({
    column: columnLetter(index),
    header: shown(headers[index] ?? '').trim(),
  });
  headers.map(fieldOf).forEach((field, index) => {
    if (field && indexes.has(field))
      faults.push({ kind: 'repeated_column', row: headerRow, ...placeOf(index) });
    else if (field) indexes.set(field, index);
  });
  for (const field of Object.keys(columns)) {
    if (!indexes.has(field) && !OPTIONAL_FIELDS.includes(field))
      faults.push({ kind: 'missing_column', row: headerRow, field });
  }
  refuseFaults(faults);

  const width = headers.findLastIndex((header) => header.trim()) + 1;
  const rows = body.flatMap((record, offset): Row[] => {
    const number = headerRow + offset + 1;
    const last = record.findLastIndex((cell) => cell.trim());
    // An unquoted `1,200` pushes the cells after it to the right, where they could pass for other values.
    if (last >= width)
      faults.push({
        kind: 'extra_cell',
        row: number,
        column: columnLetter(last),
        value: shown(record[last] ?? ''),
      });
    if (last < 0) return [];
    return [
      {
        number,
        cells: Object.fromEntries([...indexes].map(([field, index]) => [field, record[index]?.trim()])),
      },
    ];
  });
  refuseFaults(faults);

  return {
    rows,
    ignoredHeaders: headers
      .filter((header) => header.trim() && !fieldOf(header))
      .slice(0, OFFICE.maxFaultsListed)
      .map(shown),
    at: (row, field, fault) => ({
      ...fault,
      field,
      row: row.number,
      ...placeOf(indexes.get(field) ?? 0),
      value: shown(row.cells[field] ?? ''),
    }),
  };
}
