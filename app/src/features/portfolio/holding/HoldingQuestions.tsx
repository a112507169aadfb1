import type { Holding } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { formatDate, formatQuantity, useLanguage, useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { Notice } from '../../../ui';
import { RestatementCard } from './RestatementCard';

/** What the user must settle before the holding's figures can be trusted. */
export function HoldingQuestions({ holding }: { holding: Holding }): ReactElement {
  const t = useMessages('portfolio');
  const language = useLanguage();
  const navigation = useAppNavigation();
  // Later oversales often follow from the first, so they are raised one at a time.
  const [oversale] = holding.oversales;
  return (
    <>
      {oversale && (
        <Notice
          tone="danger"
          testID="oversale"
          message={t.oversale(
            formatDate(oversale.entry.purchased_on, language),
            formatQuantity(oversale.available),
          )}
          action={{
            label: t.fixEntry,
            onPress: () => navigation.navigate('EntryForm', { entryId: oversale.entry.id }),
          }}
        />
      )}
      <RestatementCard symbol={holding.symbol} />
    </>
  );
}
