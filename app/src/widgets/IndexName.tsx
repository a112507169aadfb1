import type { ReactElement } from 'react';
import { useMessages } from '../i18n';
import type { Instrument } from '../state/market';
import { Badge, Row, Text } from '../ui';

type Index = Extract<Instrument, { kind: 'index' }>;

/** An index with its source. Nasdaq's futures follow the Nasdaq-100, so it also says which. */
export function IndexName({ code, source }: Omit<Index, 'kind'>): ReactElement {
  const t = useMessages('market');
  return (
    <Row wrap gap={6} style={{ rowGap: 0 }}>
      <Text variant="row">{t.indices[code]}</Text>
      <Badge label={t.sources[source]} testID={`source-${code}`} />
      {code === 'NASDAQ' && (
        <Text variant="caption" tone="muted">
          {t.nasdaqMeasures[source]}
        </Text>
      )}
    </Row>
  );
}
