import { randomUUID } from 'node:crypto';

/** The six fields that make a purchase on `POST /lots`. */
export const newLot = () => ({
  id: randomUUID(),
  symbol: 'AAPL',
  quantity: '10.500000',
  unit_price_usd: '187.25',
  purchased_on: '2024-03-04',
  updated_at: '2024-03-04T10:00:00Z',
});
