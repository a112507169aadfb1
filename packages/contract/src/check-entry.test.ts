import { expect, test } from 'vitest';
import cases from '../../../data/cases/entries.json';
import { checkEntry } from './check-entry';
import { BLANK_ENTRY } from './entry-draft';

const faultsOf = (fields: object) =>
  checkEntry({ ...BLANK_ENTRY, ...cases.base, ...fields }, Date.parse(cases.now));

test.each(cases.accepted)('accepts $name', (accepted) => {
  expect(faultsOf(accepted.with)).toEqual([]);
});

test.each(cases.rejected)('rejects $name', ({ with: fields, field, problem }) => {
  expect(faultsOf(fields)).toEqual([{ field, problem }]);
});

test('rejects a note cut in the middle of an emoji', () => {
  expect(faultsOf({ note: '😀'.slice(0, 1) })).toEqual([{ field: 'note', problem: 'malformed' }]);
});
