import type { Entry } from '@seohak/contract';
import { parseDecimal } from '@seohak/ledger';
import type { MergePreview } from '@seohak/sync';
import { type ReactElement, useState } from 'react';
import {
  formatCount,
  formatDate,
  formatPrice,
  formatQuantity,
  useLanguage,
  useMessages,
} from '../../i18n';
import type { Credentials } from '../../state/session';
import { mergeGuestData } from '../../state/user-data';
import {
  Button,
  Card,
  Divider,
  FigureRow,
  Notice,
  Row,
  Screen,
  SwitchRow,
  Text,
  toast,
} from '../../ui';
import { Headline } from './Headline';
import { useAttempt } from './useAttempt';

const DUPLICATES_LISTED = 5;

interface MergeOfferProps {
  account: Credentials;
  preview: MergePreview;
  onDone: () => void;
}

export function MergeOffer({ account, preview, onDone }: MergeOfferProps): ReactElement {
  const t = useMessages('signIn');
  const language = useLanguage();
  const attempt = useAttempt();
  const [skipDuplicates, setSkipDuplicates] = useState(true);
  const { symbols, overflow, entries, duplicates } = preview;
  const count = (value: number): string => formatCount(value, language);
  const merge = (): void =>
    void attempt.run(async () => {
      await mergeGuestData(account, { skipDuplicates });
      toast(t.merged);
      onDone();
    });

  return (
    <Screen
      title={t.mergeTitle}
      testID="merge"
      footer={
        <Row align="stretch">
          <Button
            grow
            variant="secondary"
            label={t.notNow}
            testID="merge-decline"
            onPress={onDone}
          />
          <Button grow label={t.merge} busy={attempt.busy} testID="merge-accept" onPress={merge} />
        </Row>
      }
    >
      <Headline title={t.mergeHeadline} detail={t.mergePitch} />
      <Card>
        <FigureRow
          label={t.mergeSymbols}
          value={t.symbolCount(count(symbols.length))}
          hint={symbols.join(', ') || undefined}
          testID="merge-symbols"
        />
        <Divider />
        <FigureRow
          label={t.mergeEntries}
          value={t.entryCount(count(entries - (skipDuplicates ? duplicates.length : 0)))}
          testID="merge-entries"
        />
      </Card>
      {overflow.length > 0 && <Notice tone="warning" message={t.overflow(overflow.join(', '))} />}
      {duplicates.length > 0 && (
        <Card>
          <SwitchRow
            label={t.skipDuplicates(count(duplicates.length))}
            detail={t.duplicatesHint}
            value={skipDuplicates}
            onChange={setSkipDuplicates}
          />
          {duplicates.slice(0, DUPLICATES_LISTED).map((entry) => (
            <DuplicateLine key={entry.id} entry={entry} />
          ))}
          {duplicates.length > DUPLICATES_LISTED && (
            <Text variant="caption" tone="muted">
              {t.andMore(count(duplicates.length - DUPLICATES_LISTED))}
            </Text>
          )}
        </Card>
      )}
      <Text variant="caption" tone="muted">
        {t.declineHint}
      </Text>
    </Screen>
  );
}

function DuplicateLine({ entry }: { entry: Entry }): ReactElement {
  const { quantity, unit_price_usd: price } = entry;
  const trade =
    quantity &&
    price &&
    `${formatQuantity(parseDecimal(quantity))} × ${formatPrice(parseDecimal(price))}`;
  return (
    <Text variant="caption" tone="muted">
      {[formatDate(entry.purchased_on, useLanguage()), entry.symbol, trade]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );
}
