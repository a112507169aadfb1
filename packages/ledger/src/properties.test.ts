import { addDays } from '@seohak/contract';
import fc from 'fast-check';
import Fraction from 'fraction.js';
import { expect, test } from 'vitest';
import { buy, sell, split, transfer } from './testing/entries';
import { naiveReplay, total } from './testing/naive-ledger';
import { holdingOf, replay, sum, taxBook, toPlain } from '.';

const RUNS = { seed: 20270106, numRuns: 200 };
const HUNDREDTH_OF_A_CENT = new Fraction('0.0001');

const step = fc.record({
  kind: fc.constantFrom('buy', 'buy', 'buy', 'sell', 'sell', 'transfer', 'split'),
  account: fc.constantFrom('a', 'b'),
  millionths: fc.integer({ min: 1, max: 2_000_000_000 }),
  percent: fc.oneof(fc.integer({ min: 1, max: 99 }), fc.constant(100)),
  price: fc.integer({ min: 1, max: 50_000_000 }).map((units) => (units / 1e4).toFixed(4)),
  rate: fc.integer({ min: 90_000, max: 160_000 }).map((units) => (units / 100).toFixed(2)),
  ratio: fc.constantFrom([2, 1], [10, 1], [3, 2], [1, 3], [1, 7], [21, 20]),
});

const dateOf = (index) => addDays('2022-01-03', index * 11);

function entryFor({ kind, account, millionths, percent, price, rate, ratio }, before) {
  const date = dateOf(before.length);
  const fields = { account_id: account, base_rate: rate };
  if (kind === 'split') return split(date, ...ratio);
  const held = naiveReplay(before, 'fifo').heldIn(account);
  const quantity = held.mul(percent).div(100).floor(6);
  // A remainder below the smallest quantity goes with the sale, which the naive ledger does not know.
  const leavesDust = held.gt(quantity) && held.sub(quantity).lt('0.000001');
  if (kind === 'buy' || quantity.equals(0) || leavesDust) {
    return buy(date, (millionths / 1e6).toFixed(6), price, fields);
  }
  if (kind === 'sell') return sell(date, quantity.toString(), price, fields);
  return transfer(date, quantity.toString(), account, account === 'a' ? 'b' : 'a');
}

const ledgers = fc
  .array(step, { minLength: 1, maxLength: 25, size: 'max' })
  .map(([first, ...rest]) => [{ ...first, kind: 'buy' }, ...rest])
  .map((steps) => steps.reduce((entries, one) => [...entries, entryFor(one, entries)], []));

const exact = (value) => new Fraction(toPlain(value));
const holdingAfter = (entries) => holdingOf(replay(entries).securities.get('NVDA'));
const amountOf = (entries, kind) =>
  total(
    entries
      .filter((one) => one.kind === kind)
      .map((one) => new Fraction(one.quantity).mul(one.unit_price_usd)),
  );

function expectClose(actual, expected, tolerance = HUNDREDTH_OF_A_CENT) {
  expect(actual.sub(expected).abs().valueOf()).toBeLessThanOrEqual(Number(tolerance));
}

function taxOf(entries, method) {
  const book = taxBook(replay(entries), method);
  const lines = [...book.linesByYear.values()].flat();
  const lots = [...book.openLots.get('NVDA').values()].flatMap((queue) => queue.open(method));
  return {
    lineCount: lines.length,
    gain: exact(sum(lines.map((line) => line.gainKrw))),
    costLeft: exact(sum(lots.map((lot) => lot.costKrw))),
  };
}

test('holdings agree with exact fractions', () => {
  const property = fc.property(ledgers, (entries) => {
    const [ours, naive] = [holdingAfter(entries), naiveReplay(entries, 'average')];
    expectClose(exact(ours.quantity), naive.quantity, 1e-18);
    expectClose(exact(ours.cost), naive.usd);
    expectClose(exact(ours.paidKrw), naive.won);
    expectClose(exact(ours.realized), naive.realized.usd);
    expectClose(exact(ours.realizedKrw), naive.realized.won);
    expect(ours.oversales).toEqual([]);
  });
  fc.assert(property, RUNS);
});

test('quantity and cost are conserved', () => {
  const property = fc.property(ledgers, (entries) => {
    const ours = holdingAfter(entries);
    const costSold = amountOf(entries, 'sell').sub(exact(ours.realized));
    expectClose(exact(ours.cost).add(costSold), amountOf(entries, 'buy'));
    const net = entries.reduce((held, { kind, quantity, ratio_new, ratio_old }) => {
      if (kind === 'split') return held.mul(ratio_new).div(ratio_old);
      return kind === 'transfer' ? held : held[kind === 'buy' ? 'add' : 'sub'](quantity);
    }, new Fraction(0));
    expectClose(total(ours.accounts.map(({ quantity }) => exact(quantity))), net, 1e-17);
  });
  fc.assert(property, RUNS);
});

test('a split changes no value', () => {
  const property = fc.property(ledgers, step, (entries, { price, ratio: [shares, per] }) => {
    const before = holdingAfter(entries);
    const after = holdingAfter([...entries, split(dateOf(entries.length), shares, per)]);
    const priceAfter = new Fraction(price).mul(per).div(shares);
    expectClose(exact(after.quantity).mul(priceAfter), exact(before.quantity).mul(price));
    const { cost, paidKrw, realized } = before;
    expect(after).toMatchObject({ cost, paidKrw, realized });
  });
  fc.assert(property, RUNS);
});

test.each(['fifo', 'average'])('tax lots agree with exact fractions under %s', (method) => {
  const property = fc.property(ledgers, (entries) => {
    const [ours, naive] = [taxOf(entries, method), naiveReplay(entries, method)];
    expectClose(ours.costLeft, naive.won);
    // Each line is cut to whole won.
    expectClose(ours.gain, naive.realized.won, ours.lineCount);
  });
  fc.assert(property, RUNS);
});

test('realised + unrealised is the same under both methods', () => {
  const property = fc.property(ledgers, step, (entries, { price }) => {
    const ours = holdingAfter(entries);
    const value = exact(ours.quantity).mul(price);
    const fifo = naiveReplay(entries, 'fifo');
    expectClose(
      exact(ours.realized).add(value).sub(exact(ours.cost)),
      fifo.realized.usd.add(value).sub(fifo.usd),
    );
    const [a, b] = [taxOf(entries, 'fifo'), taxOf(entries, 'average')];
    expectClose(a.gain.sub(a.costLeft), b.gain.sub(b.costLeft), a.lineCount + b.lineCount + 0.0001);
  });
  fc.assert(property, RUNS);
});
