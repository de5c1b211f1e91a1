/** The API as its OpenAPI document tells it. */
import type { RouteName } from '@karaoke/domain/contract';
import type { Request, Transport } from '../../testing/caller';

/** A JSON Schema. */
export type Schema = Record<string, any>;

export interface Input {
  params: Record<string, any>;
  query: Record<string, any>;
  body?: any;
}

export interface Operation {
  name: RouteName;
  /** Of an `Input`. */
  schema: Schema;
  /** The codes of its documented refusals, as text to search. */
  refusals: string;
}

const PREFIX = '/api/v1';

export async function readOperations(transport: Transport) {
  const { text } = await transport({ method: 'GET', url: `${PREFIX}/openapi.json`, headers: {} });
  const operations = new Map<string, Operation>();
  for (const [path, methods] of Object.entries<Schema>(JSON.parse(text).paths)) {
    for (const [method, { parameters = [], requestBody, responses }] of Object.entries<Schema>(methods)) {
      const name =
        `${method.toUpperCase()} ${path.replace(PREFIX, '').replace(/\{(\w+)\}/g, ':$1')}` as RouteName;
      const inPlace = (place: string) => ({
        type: 'object',
        properties: Object.fromEntries(
          parameters
            .filter((each: Schema) => each.in === place)
            .map((each: Schema) => [each.name, each.schema]),
        ),
      });
      const body = requestBody?.content['application/json'].schema;
      const properties = { params: inPlace('path'), query: inPlace('query'), ...(body && { body }) };
      const refusals = Object.values<Schema>(responses).map(({ description }) => description);
      operations.set(name, { name, schema: { type: 'object', properties }, refusals: refusals.join() });
    }
  }
  return operations;
}

/** The forms that a value may take. */
export function variantsOf(schema: Schema): Schema[] {
  return (schema.anyOf ?? schema.oneOf)?.flatMap(variantsOf) ?? [schema];
}

/** A value with every field filled in: from `known`, by the field's name, or else as simply as the schema allows. */
export function exampleOf(schema: Schema, known: Record<string, unknown>, field = ''): any {
  const variants = variantsOf(schema);
  const form = variants.find(({ type }) => type === 'array') ?? variants[0]!;
  if (form.type === 'object') {
    const fields = Object.entries<Schema>(form.properties ?? {});
    return Object.fromEntries(fields.map(([name, each]) => [name, exampleOf(each, known, name)]));
  }
  if (form.type === 'array') return [exampleOf(form.items, known, field)];
  const choices = form.enum ?? (form.const && [form.const]);
  if (choices) return choices[0];
  if (field in known) return known[field];
  if (form.type === 'boolean') return true;
  if (form.type !== 'string') return Math.max(1, form.minimum ?? 1);
  return known[form.format] ?? 'a'.repeat(Math.max(4, form.minLength ?? 0));
}

/** Lone surrogates, which `encodeURIComponent` refuses, go as the bytes that a careless client would send. */
function encode(value: unknown) {
  return String(value)
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

export function requestFor(name: RouteName, { params, query, body }: Input, token?: string): Request {
  const [method, path] = name.split(' ') as [string, string];
  const pairs = Object.entries(query).flatMap(([field, value]) =>
    [value].flat().map((each) => `${field}=${encode(each)}`),
  );
  return {
    method,
    url: `${PREFIX}${path.replace(/:(\w+)/g, (_, field) => encode(params[field]))}?${pairs.join('&')}`,
    headers: {
      'idempotency-key': crypto.randomUUID(),
      ...(token && { authorization: `Bearer ${token}` }),
      ...(method !== 'GET' && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  };
}
