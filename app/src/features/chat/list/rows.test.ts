import { expect, test } from 'vitest';
import type { History } from '../room/history';
import type { ChatMessage, Standing } from '../wire';
import { limitLines, toRows } from './rows';

const messages = [
  { id: 'a', author_id: 'me', created_at: '2027-01-05T14:59:59.999999Z' },
  { id: 'b', author_id: 'pest', created_at: '2027-01-05T15:00:00.000000Z' },
  { id: 'c', author_id: null, created_at: '2027-01-06T00:30:00.000000Z' },
] as ChatMessage[];
const keys = (history: History) => toRows(history, undefined).map(({ key }) => key);

test('a day begins at midnight in Korea', () => {
  expect(keys({ messages, hasOlder: false })).toEqual(['2027-01-05', 'a', '2027-01-06', 'b', 'c']);
});

test('a day whose start is not loaded has no separator yet', () => {
  expect(keys({ messages, hasOlder: true })).toEqual(['a', '2027-01-06', 'b', 'c']);
});

test('leaves out blocked authors and marks the viewer’s own messages', () => {
  const standing = { author_id: 'me', is_moderator: false, blocked: [{ author_id: 'pest' }] };
  expect(toRows({ messages, hasOlder: true }, standing as Standing)).toMatchObject([
    { key: 'a', isOwn: true, hasMenu: false },
    { kind: 'day' },
    { key: 'c', isOwn: false, hasMenu: true },
  ]);
});

test('a message takes at most ten lines and loses no word', () => {
  expect(limitLines('a\n\n\nb')).toBe('a\nb');
  expect(limitLines([...'abcdefghijkl'].join('\n'))).toBe('a\nb\nc\nd\ne\nf\ng\nh\ni\nj k l');
});
