import { Column, type DriverValueDecoder, getTableName, is, SQL } from 'drizzle-orm';

type Field = { path: string[]; field: Column | SQL | SQL.Aliased };
type Reader = (row: unknown[]) => unknown;

/** What a prepared query of drizzle's keeps about its result, beyond what its type admits. */
export interface Selection {
  fields?: Field[];
  /** By table; false for one that an outer join may not find. */
  joinsNotNullableMap?: Record<string, boolean>;
}

function valueReader({ field }: Field, index: number): Reader {
  const source = is(field, SQL.Aliased) ? field.sql : field;
  const decoder = is(source, Column)
    ? source
    : (source as unknown as { decoder: DriverValueDecoder<unknown, unknown> }).decoder;
  return (row) => (row[index] === null ? null : decoder.mapFromDriverValue(row[index]));
}

/** Turns a row's values into the object that drizzle would make, with the work on the query's shape done once. */
export function rowReader({ fields = [], joinsNotNullableMap: found = {} }: Selection): Reader {
  function objectReader(own: Field[], depth: number): Reader {
    const keys = [...new Set(own.map(({ path }) => path[depth] as string))];
    const readers = keys.map((key) => {
      const below = own.filter(({ path }) => path[depth] === key) as [Field, ...Field[]];
      const isValue = below[0].path.length === depth + 1;
      return {
        key,
        read: isValue ? valueReader(below[0], fields.indexOf(below[0])) : groupReader(below, depth + 1),
      };
    });
    const blank = Object.fromEntries(keys.map((key) => [key, null as unknown]));
    return (row) => {
      const object = { ...blank };
      for (const { key, read } of readers) object[key] = read(row);
      return object;
    };
  }

  /** The columns of a table that an outer join did not find are one null. */
  function groupReader(own: Field[], depth: number): Reader {
    const read = objectReader(own, depth);
    const isOptional = own.every(
      ({ field }) => is(field, Column) && found[getTableName(field.table)] === false,
    );
    const indexes = own.map((field) => fields.indexOf(field));
    return isOptional ? (row) => (indexes.every((index) => row[index] === null) ? null : read(row)) : read;
  }

  return objectReader(fields, 0);
}
