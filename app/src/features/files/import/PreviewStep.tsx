import type { Entry } from '@seohak/contract';
import { mappingDocument, type Plan, SKIP_REASONS } from '@seohak/importers';
import type { Holding } from '@seohak/ledger';
import { type ReactElement, useMemo } from 'react';
import { formatDate, useLanguage, useMessages } from '../../../i18n';
import { Button, Card, FigureRow, ListRow, Notice } from '../../../ui';
import { counted } from '../counted';
import { ListCard } from './ListCard';
import { EntryRow, HoldingRow } from './PreviewRows';
import { Problems } from './Problems';
import type { Step } from './steps';
import { StepScreen } from './StepScreen';
import { TargetAccount } from './TargetAccount';
import { useCommit } from './useCommit';
import type { ImportFlow } from './useImportFlow';

function newestFirst(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((a, b) =>
    a.purchased_on === b.purchased_on
      ? b.sequence - a.sequence
      : a.purchased_on < b.purchased_on
        ? 1
        : -1,
  );
}

function Tally({ plan }: { plan: Plan }): ReactElement {
  const t = useMessages('importing');
  const counts: [string, number | undefined, string][] = [
    [t.preview.duplicates, plan.duplicates.length, 'duplicates'],
    ...SKIP_REASONS.map((reason): [string, number | undefined, string] => [
      t.preview.skipped[reason],
      plan.skipped[reason],
      reason,
    ]),
  ];
  return (
    <Card>
      <FigureRow
        label={t.preview.added}
        value={t.entryCount(counted(plan.entries.length))}
        testID="tally-added"
      />
      {counts.map(
        ([label, count, id]) =>
          !!count && (
            <FigureRow
              key={id}
              label={label}
              value={t.entryCount(counted(count))}
              testID={`tally-${id}`}
            />
          ),
      )}
      {plan.problems.length > 0 && (
        <FigureRow
          label={t.preview.unread}
          value={t.entryCount(counted(plan.problems.length))}
          tone="danger"
        />
      )}
    </Card>
  );
}

function Holdings({ plan }: { plan: Plan }): ReactElement {
  const t = useMessages('importing').preview;
  const checks = new Map(plan.balances.map((check) => [check.symbol, check]));
  const needsLook = ({ symbol, oversales }: Holding): number =>
    Number(oversales.length > 0 || checks.get(symbol)?.agrees === false);
  return (
    <ListCard
      title={t.holdings}
      items={[...plan.holdings].sort((a, b) => needsLook(b) - needsLook(a))}
      initially={10}
      renderItem={(holding) => (
        <HoldingRow key={holding.symbol} holding={holding} check={checks.get(holding.symbol)} />
      )}
    />
  );
}

export function PreviewStep({
  flow,
  job,
  plan,
}: Extract<Step, { name: 'preview' }> & { flow: ImportFlow }): ReactElement {
  const t = useMessages('importing');
  const language = useLanguage();
  const commit = useCommit(flow);
  const [added, duplicates] = useMemo(
    () => [newestFirst(plan.entries), newestFirst(plan.duplicates)],
    [plan],
  );
  const { file, mapping } = job;
  const mapped = file.type === 'history' && mapping ? { table: file.table, guess: mapping } : null;
  const [newest, oldest] = [added[0], added[added.length - 1]];
  const count = counted(added.length);

  function save(): void {
    const remembered = mapped ? [mappingDocument(mapped.table.header, mapped.guess)] : [];
    commit({ entries: plan.entries, documents: [...plan.documents, ...remembered] });
  }

  const entryRow = (entry: Entry): ReactElement => <EntryRow key={entry.id} entry={entry} />;
  return (
    <StepScreen
      flow={flow}
      overline={t.layouts[job.statement.layout.id]}
      heading={newest ? t.preview.heading(count) : t.preview.nothingNew}
      lead={
        newest &&
        oldest &&
        [...new Set([oldest.purchased_on, newest.purchased_on])]
          .map((date) => formatDate(date, language))
          .join(' – ')
      }
      footer={
        newest ? (
          <Button label={t.preview.confirm(count)} testID="import-confirm" onPress={save} />
        ) : (
          <Button
            variant="secondary"
            label={t.another}
            onPress={() => flow.show({ name: 'start' })}
          />
        )
      }
    >
      <TargetAccount job={job} onChange={flow.resume} />
      <Tally plan={plan} />
      <Problems problems={plan.problems} />
      <ListCard
        title={t.preview.impossibleRates}
        items={plan.impossibleRates}
        testID="import-impossible-rates"
        renderItem={({ row, value }, index) => (
          <Notice
            key={index}
            tone="warning"
            message={t.preview.impossibleRate(counted(row), value)}
          />
        )}
      />
      {plan.overlappedOpenings.length > 0 && (
        <Notice tone="warning" message={t.preview.overlap(plan.overlappedOpenings.join(', '))} />
      )}
      {plan.addedSplits.map(({ id, symbol, purchased_on }) => (
        <Notice
          key={id}
          message={t.preview.splitAdded(symbol, formatDate(purchased_on, language))}
        />
      ))}
      <Holdings plan={plan} />
      <ListCard title={t.preview.added} items={added} renderItem={entryRow} />
      <ListCard
        title={t.preview.duplicates}
        items={duplicates}
        initially={3}
        renderItem={entryRow}
      />
      {(mapped || job.answers.size > 0) && (
        <Card>
          {mapped && (
            <ListRow
              title={t.preview.changeMapping}
              testID="import-remap"
              onPress={() => flow.show({ name: 'mapping', job, ...mapped })}
            />
          )}
          {job.answers.size > 0 && (
            <ListRow
              title={t.preview.answerAgain}
              onPress={() => flow.resume({ ...job, answers: new Map() })}
            />
          )}
        </Card>
      )}
    </StepScreen>
  );
}
