import type { ReactElement } from 'react';
import { Row, space } from '../../ui';
import { TickerChip } from '../../widgets';

export function Tickers({ symbols }: { symbols: string[] }): ReactElement | null {
  if (symbols.length === 0) return null;
  return (
    <Row wrap gap={space.xs}>
      {symbols.map((symbol) => (
        <TickerChip key={symbol} symbol={symbol} />
      ))}
    </Row>
  );
}
