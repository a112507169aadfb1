import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../i18n';
import { isSampleReferenceAtom, useCorporateActions } from '../../state/ledger';
import { Button, Card, Notice, Row, Text, useConfirm } from '../../ui';
import { proposalsAtom } from './atoms';
import { ProposalRow } from './ProposalRow';
import { useProposalActions } from './useProposalActions';

const FIRST_PAGE = 3;
const PAGE = 10;

export function ProposalsCard(): ReactElement | null {
  const t = useMessages('dividends');
  const proposals = useAtomValue(proposalsAtom);
  const actions = useProposalActions();
  const confirm = useConfirm();
  const [shown, setShown] = useState(FIRST_PAGE);
  if (proposals.length === 0) return null;

  const certain = proposals.filter(({ nextYearArrival }) => nextYearArrival === null);
  const recordAll = async (): Promise<void> => {
    const question = {
      title: t.confirmAllQuestion(String(certain.length)),
      message:
        certain.length < proposals.length
          ? `${t.proposalsHelp} ${t.decemberLeftOut}`
          : t.proposalsHelp,
      confirmLabel: t.confirmAll,
    };
    if (await confirm(question)) actions.record(certain);
  };
  return (
    <Card title={t.waiting(String(proposals.length))} testID="proposals">
      <Text variant="caption" tone="muted">
        {t.proposalsHelp}
      </Text>
      {proposals.slice(0, shown).map((proposal) => (
        <ProposalRow key={proposal.key} proposal={proposal} actions={actions} />
      ))}
      {(certain.length > 1 || proposals.length > shown) && (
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
          {certain.length > 1 && (
            <Button
              compact
              grow
              label={t.confirmAll}
              testID="record-all"
              onPress={() => void recordAll()}
            />
          )}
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
