import { expect, test } from 'vitest';
import cases from '../../../../data/cases/nicknames.json';
import { isWellFormedNickname } from './nickname';

test('agrees with the cases that the server is tested on', () => {
  expect(cases.accepted.filter(isWellFormedNickname)).toEqual(cases.accepted);
  expect(cases.invalid.filter(isWellFormedNickname)).toEqual([]);
});
