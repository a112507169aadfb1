import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { providerAtom } from '../../state/market';
import { Card, Notice, Screen, Text } from '../../ui';

export function AttributionScreen(): ReactElement {
  const { attribution, sources: t } = useMessages('settings');
  const provider = useAtomValue(providerAtom);
  const providers: Partial<Record<string, string>> = t.providers;
  const credits = [
    { title: t.quotes, source: providers[provider ?? ''] ?? t.unknownProvider },
    { title: t.rates, source: t.ratesSource },
    { title: t.symbols, source: t.symbolsSource },
    { title: t.news, source: t.newsSource },
    { title: t.design, source: t.designSource },
  ];
  return (
    <Screen title={attribution} testID="attribution">
      {credits.map(({ title, source }) => (
        <Card key={title} title={title}>
          <Text tone="muted">{source}</Text>
        </Card>
      ))}
      <Notice message={t.disclaimer} />
    </Screen>
  );
}
