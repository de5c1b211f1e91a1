import { expect, it } from 'vitest';
import * as catalog from './catalog';
import * as common from './common';
import * as csv from './csv';
import * as faults from './faults';
import * as fields from './fields';
import * as people from './people';

it('calls a room ルーム, as the app and the counter do', () => {
  expect(JSON.stringify([catalog, common, csv, faults, fields, people])).not.toContain('部屋');
});
