import { type DividendProposal, yearOf } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { formatDate, formatPrice, useLanguage, useMessages } from '../../i18n';
import { hasAccountsAtom, koreaDateAtom, useAccountName } from '../../state/ledger';
import { useSymbolName } from '../../state/market';
import { useMoney } from '../../state/money';
import { Button, IconButton, Row, Sheet, Stack, Text } from '../../ui';
import type { ProposalActions } from './useProposalActions';

interface ArrivalSheetProps {
  /** The first bank day of the year after the ex-date. */
  nextYearArrival: string;
  onChoose: (arrivedOn?: string) => void;
  onClose: () => void;
}

function ArrivalSheet({ nextYearArrival, onChoose, onClose }: ArrivalSheetProps): ReactElement {
  const t = useMessages('dividends');
  const isNextYearHere = useAtomValue(koreaDateAtom) >= nextYearArrival;
  const nextYear = yearOf(nextYearArrival);
  const choose = (arrivedOn?: string) => (): void => {
    onClose();
    onChoose(arrivedOn);
  };
  return (
    <Sheet visible title={t.arrivalQuestion} onClose={onClose}>
      <Text tone="muted">{t.arrivalHelp}</Text>
      <Button
        variant="secondary"
        label={t.inDecember(nextYear - 1)}
        testID="arrived-december"
        onPress={choose()}
      />
      {isNextYearHere && (
        <Button
          variant="secondary"
          label={t.inJanuary(nextYear)}
          testID="arrived-january"
          onPress={choose(nextYearArrival)}
        />
      )}
    </Sheet>
  );
}

export function ProposalRow({
  proposal,
  actions,
}: {
  proposal: DividendProposal;
  actions: ProposalActions;
}): ReactElement {
  const t = useMessages('dividends');
  const language = useLanguage();
  const [isAsking, setAsking] = useState(false);
  const money = useMoney();
  const { symbol, exDate, accountId, nextYearArrival } = proposal;
  const name = useSymbolName(symbol);
  const nameOf = useAccountName();
  const hasAccounts = useAtomValue(hasAccountsAtom);
  const detail = t.proposal(
    formatDate(exDate, language),
    money.quantity(proposal.quantity),
    formatPrice(proposal.perShare),
  );
  return (
    <Row
      gap={4}
      role="group"
      aria-label={`${symbol} ${exDate}`}
      testID={`proposal-${symbol}-${exDate}`}
    >
      <Stack gap={0} grow>
        <Text variant="row">
          {name} {money.usd(proposal.net)}
        </Text>
        <Text variant="caption" tone="muted">
          {hasAccounts ? `${detail}\n${nameOf(accountId)}` : detail}
        </Text>
      </Stack>
      <Button
        compact
        variant="secondary"
        label={t.confirm}
        testID="record-proposal"
        onPress={() => (nextYearArrival ? setAsking(true) : actions.record([proposal]))}
      />
      <IconButton
        icon={X}
        size={18}
        tone="muted"
        label={t.dismissOne(symbol, exDate)}
        testID="dismiss-proposal"
        onPress={() => actions.dismiss(proposal)}
      />
      {isAsking && nextYearArrival && (
        <ArrivalSheet
          nextYearArrival={nextYearArrival}
          onChoose={(arrivedOn) => actions.record([proposal], arrivedOn)}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}
