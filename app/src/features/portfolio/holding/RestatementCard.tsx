import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { formatDate, formatPrice, useLanguage, useMessages } from '../../../i18n';
import { restatementQuestionsAtom } from '../../../state/ledger';
import { optionalDecimal } from '../../../state/market';
import { Button, Card, Row, Text } from '../../../ui';
import { useSaveEdits } from '../../../widgets';

/** Asks once for all the entries whose prices fit the shares after the same split. */
export function RestatementCard({ symbol }: { symbol: string }): ReactElement | null {
  const t = useMessages('portfolio');
  const language = useLanguage();
  const save = useSaveEdits();
  const open = useAtomValue(restatementQuestionsAtom).filter((one) => one.symbol === symbol);
  const [first] = open;
  if (!first) return null;
  const alike = open.filter(({ split }) => split.date === first.split.date);
  const answer = (isRestated: boolean): void => {
    const entries = alike.map(({ entry, split }) => ({
      ...entry,
      shares_as_of: isRestated ? split.date : entry.purchased_on,
    }));
    void save({ entries });
  };
  return (
    <Card title={t.restatementTitle} testID="restatement">
      <Text variant="caption">
        {t.restatement(
          formatDate(first.entry.purchased_on, language),
          formatPrice(optionalDecimal(first.entry.unit_price_usd)),
          formatPrice(first.closeThen),
          formatDate(first.split.date, language),
        )}
        {alike.length > 1 && ` ${t.restatementCount(alike.length)}`}
      </Text>
      <Row>
        <Button compact variant="secondary" label={t.notRestated} onPress={() => answer(false)} />
        <Button compact grow label={t.alreadyRestated} onPress={() => answer(true)} />
      </Row>
    </Card>
  );
}
