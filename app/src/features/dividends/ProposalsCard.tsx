import type { DividendProposal } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { formatPrice, formatQuantity, useMessages } from '../../i18n';
import {
  accountsAtom,
  isSampleReferenceAtom,
  useAccountName,
  useCorporateActions,
} from '../../state/ledger';
import { useSymbolName } from '../../state/market';
import { useMoney } from '../../state/money';
import { Button, Card, IconButton, Notice, Row, Stack, Text, useConfirm } from '../../ui';
import { proposalsAtom } from './atoms';
import { type ProposalActions, useProposalActions } from './useProposalActions';

const FIRST_PAGE = 3;
const PAGE = 10;

function ProposalRow({
  proposal,
  actions,
}: {
  proposal: DividendProposal;
  actions: ProposalActions;
}): ReactElement {
  const t = useMessages('dividends');
  const money = useMoney();
  const { symbol, exDate, accountId } = proposal;
  const name = useSymbolName(symbol);
  const nameOf = useAccountName();
  const hasAccounts = useAtomValue(accountsAtom).length > 1;
  const detail = t.proposal(
    exDate,
    formatQuantity(proposal.quantity),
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
          {hasAccounts ? `${detail} · ${nameOf(accountId)}` : detail}
        </Text>
      </Stack>
      <Button
        compact
        variant="secondary"
        label={t.confirm}
        testID="record-proposal"
        onPress={() => actions.record([proposal])}
      />
      <IconButton
        icon={X}
        size={18}
        tone="muted"
        label={t.dismissOne(symbol, exDate)}
        testID="dismiss-proposal"
        onPress={() => actions.dismiss(proposal)}
      />
    </Row>
  );
}

export function ProposalsCard(): ReactElement | null {
  const t = useMessages('dividends');
  const proposals = useAtomValue(proposalsAtom);
  const actions = useProposalActions();
  const confirm = useConfirm();
  const [shown, setShown] = useState(FIRST_PAGE);
  if (proposals.length === 0) return null;

  const count = String(proposals.length);
  const recordAll = async (): Promise<void> => {
    const question = {
      title: t.confirmAllQuestion(count),
      message: t.proposalsHelp,
      confirmLabel: t.confirmAll,
    };
    if (await confirm(question)) actions.record(proposals);
  };
  return (
    <Card title={t.waiting(count)} testID="proposals">
      <Text variant="caption" tone="muted">
        {t.proposalsHelp}
      </Text>
      {proposals.slice(0, shown).map((proposal) => (
        <ProposalRow key={proposal.key} proposal={proposal} actions={actions} />
      ))}
      {proposals.length > 1 && (
        <Row align="stretch">
          {proposals.length > shown && (
            <Button
              compact
              grow
              variant="secondary"
              label={t.showMore}
              onPress={() => setShown(shown + PAGE)}
            />
          )}
          <Button
            compact
            grow
            label={t.confirmAll}
            testID="record-all"
            onPress={() => void recordAll()}
          />
        </Row>
      )}
    </Card>
  );
}

/** Why there may be no proposals. */
export function ProposalsNotice(): ReactElement | null {
  const t = useMessages('dividends');
  const common = useMessages('common');
  const isSample = useAtomValue(isSampleReferenceAtom);
  const { status, retry } = useCorporateActions();
  if (isSample) return <Notice message={t.sampleNote} />;
  if (status !== 'failed') return null;
  return <Notice message={t.fetchFailed} action={{ label: common.retry, onPress: retry }} />;
}
