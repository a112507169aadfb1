// A slow, obvious ledger in exact fractions, which shares no code with the real one.
import Fraction from 'fraction.js';

const NOTHING = new Fraction(0);
export const total = (values) => values.reduce((a, b) => a.add(b), NOTHING);

/** Takes `quantity` from the oldest lots, or from all of them pro rata. */
function take(lots, quantity, method) {
  const held = total(lots.map((lot) => lot.quantity));
  let left = quantity;
  return lots
    .filter((lot) => lot.quantity.gt(0))
    .map((lot) => {
      const oldestFirst = left.lt(lot.quantity) ? left : lot.quantity;
      const part = method === 'fifo' ? oldestFirst : lot.quantity.mul(quantity).div(held);
      const share = part.div(lot.quantity);
      const taken = {
        order: lot.order,
        quantity: part,
        usd: lot.usd.mul(share),
        won: lot.won.mul(share),
      };
      lot.quantity = lot.quantity.sub(taken.quantity);
      lot.usd = lot.usd.sub(taken.usd);
      lot.won = lot.won.sub(taken.won);
      left = left.sub(part);
      return taken;
    });
}

/** One security's entries, in order and never oversold. A split rewrites every lot. */
export function naiveReplay(entries, method) {
  const accounts = { a: [], b: [] };
  const realized = { usd: NOTHING, won: NOTHING };
  entries.forEach((entry, order) => {
    if (entry.kind === 'split') {
      for (const lot of Object.values(accounts).flat()) {
        lot.quantity = lot.quantity.mul(entry.ratio_new).div(entry.ratio_old);
      }
      return;
    }
    const lots = accounts[entry.account_id];
    const quantity = new Fraction(entry.quantity);
    if (entry.kind === 'transfer') {
      accounts[entry.to_account_id].push(...take(lots, quantity, method));
      accounts[entry.to_account_id].sort((a, b) => a.order - b.order);
      return;
    }
    const usd = quantity.mul(entry.unit_price_usd);
    const won = usd.mul(entry.base_rate);
    if (entry.kind === 'buy') {
      lots.push({ order, quantity, usd, won });
      return;
    }
    const taken = take(lots, quantity, method);
    realized.usd = realized.usd.add(usd).sub(total(taken.map((lot) => lot.usd)));
    realized.won = realized.won.add(won).sub(total(taken.map((lot) => lot.won)));
  });
  const left = (name, lots = Object.values(accounts).flat()) => total(lots.map((lot) => lot[name]));
  return {
    quantity: left('quantity'),
    usd: left('usd'),
    won: left('won'),
    realized,
    heldIn: (account) => left('quantity', accounts[account]),
  };
}
