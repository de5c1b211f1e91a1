import type { Dice } from '../../demo/dice';
import { type Input, type Schema, variantsOf } from './operations';

/** A place in a request, such as `['body', 'items', 0, 'name']`. */
export interface Field {
  path: (string | number)[];
  forms: Schema[];
  value: unknown;
}

/** JSON that `JSON.stringify` cannot write. */
const RAW = {
  '<deep array>': '['.repeat(30_000) + ']'.repeat(30_000),
  '<deep object>': '{"a":'.repeat(15_000) + '1' + '}'.repeat(15_000),
  '<infinity>': '1e999',
};

export function withRawJson(json: string | undefined) {
  return json?.replace(/"(<[a-z ]+>)"/g, (_, mark: keyof typeof RAW) => RAW[mark]);
}

/** Every field of an input, with the first item standing for each list. */
export function fieldsOf(schema: Schema, value: any, path: Field['path'] = []): Field[] {
  const forms = variantsOf(schema);
  const inner = forms.flatMap(({ properties = {}, items }) =>
    Object.entries<Schema>(items ? { 0: items } : properties).flatMap(([key, each]) =>
      typeof value === 'object' && value?.[key] !== undefined
        ? fieldsOf(each, value[key], [...path, key])
        : [],
    ),
  );
  return path.length > 1 || path[0] === 'body' ? [{ path, forms, value }, ...inner] : inner;
}

export function replaced(input: Input, { path }: Field, value: unknown): Input {
  const copy = structuredClone(input);
  path.slice(0, -1).reduce((parent: any, key) => parent[key], copy)[path.at(-1)!] = value;
  return copy;
}

const BY_TYPE = { string: 'text', number: 7, boolean: true, null: null, array: [[]], object: { a: {} } };

/** Values that the field cannot hold. */
export function badValues({ path, forms, value }: Field, dice: Dice): unknown[] {
  const types = forms.map(({ type }) => (type === 'integer' ? 'number' : type));
  const inside = (character: string) => {
    const at = dice.between(1, Math.max(1, String(value).length - 1));
    return String(value).slice(0, at) + character + String(value).slice(at);
  };
  const badText = [inside('\0'), inside('\ud800'), inside('\udfff'), '@'.repeat(5000)];
  const badNumbers = [2 ** 31, -(2 ** 31), 2 ** 53, 1e300];
  if (path[0] !== 'body') {
    // A URL holds only text, and bytes that are no UTF-8 in a query arrive as the harmless text that spells them.
    const texts = path[0] === 'query' ? [badText[0], badText[3]] : badText;
    return typeof value === 'number' ? [...texts, ...badNumbers, 'NaN', 1.5] : texts;
  }
  const [{ maxItems, type }] = forms as [Schema];
  return [
    ...Object.entries(BY_TYPE).flatMap(([kind, wrong]) => (types.includes(kind) ? [] : [wrong])),
    '<deep array>',
    ...(types.includes('object') ? [] : ['<deep object>']),
    ...(types.includes('string') ? badText : []),
    ...(types.includes('number') ? [...badNumbers, '<infinity>'] : []),
    ...(type === 'integer' ? [1.5] : []),
    ...(maxItems ? [Array(maxItems + 1).fill((value as unknown[])[0])] : []),
  ];
}

const ODD_TEXT = [
  ...[
    "'); drop table bills; --",
    '%_\\',
    '=1+1',
    '<b>',
    '__proto__',
    'constructor',
    '𠮷',
    '\u202e\uffff',
    ' ',
    '',
  ],
  ...['0000-01-01', '2000-01-01', '2199-12-31', '9999-12-31', '00:00', '23:59', '999999999'],
];
const ODD_TIMES = ['2000-01-01T09:00:00+09:00', '2199-12-31T23:45:00+09:00', '2027-06-01T00:00:00.999-23:59'];

/** Values at the edge of what the field may hold. */
export function edgeValues({ forms, value }: Field): unknown[] {
  return forms.flatMap(
    ({ type, format, minimum = 0, maximum = 1, maxLength = 1, maxItems = 2, enum: choices }) => {
      if (choices) return choices;
      if (format === 'date-time') return ODD_TIMES;
      if (type === 'string') return [...ODD_TEXT, 'あ'.repeat(Math.min(maxLength, 2000))];
      if (type === 'integer' || type === 'number') return [minimum, maximum, maximum];
      if (type === 'array') return [[], Array(maxItems).fill([value].flat()[0])];
      return type === 'boolean' ? [true, false] : [null, undefined];
    },
  );
}
