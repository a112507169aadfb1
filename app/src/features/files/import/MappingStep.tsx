import { MAPPED_FIELDS, type MappedField, missingFields } from '@seohak/importers';
import { useForm, useStore } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../../i18n';
import { ActionMenu, Button, Card, ListRow, Notice } from '../../../ui';
import type { Step } from './steps';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';

const SAMPLE_ROWS = 20;
const SAMPLE_CHARACTERS = 24;

export function MappingStep({
  flow,
  job,
  table,
  guess,
}: Extract<Step, { name: 'mapping' }> & { flow: ImportFlow }): ReactElement {
  const t = useMessages('importing');
  const [choosing, setChoosing] = useState<MappedField | null>(null);
  const form = useForm({
    defaultValues: guess,
    onSubmit: ({ value }) =>
      flow.resume({ ...job, mapping: value, spelling: {}, statement: undefined }),
  });
  const mapping = useStore(form.store, ({ values }) => values);
  const { header, records } = table;
  const missing = missingFields(mapping);

  function example(column: string): string {
    const index = header.indexOf(column);
    const filled = records.slice(0, SAMPLE_ROWS).find(({ cells }) => cells[index]?.trim());
    return filled?.cells[index]?.trim().slice(0, SAMPLE_CHARACTERS) ?? '';
  }

  function choose(field: MappedField, column: string | undefined): void {
    // A column has one meaning.
    for (const other of MAPPED_FIELDS)
      if (mapping[other] === column) form.setFieldValue(other, undefined);
    form.setFieldValue(field, column);
  }

  const footer = (
    <>
      {missing.length > 0 && (
        <Notice
          tone="warning"
          message={t.mapping.missing(missing.map((field) => t.mapping.fields[field]).join(', '))}
        />
      )}
      <Button
        label={t.next}
        disabled={missing.length > 0}
        testID="import-next"
        onPress={() => void form.handleSubmit()}
      />
    </>
  );
  return (
    <StepScreen flow={flow} heading={t.mapping.heading} lead={t.mapping.lead} footer={footer}>
      <Card>
        {MAPPED_FIELDS.map((field) => {
          const column = mapping[field];
          return (
            <ListRow
              key={field}
              title={t.mapping.fields[field]}
              subtitle={column && example(column) ? t.mapping.example(example(column)) : undefined}
              detail={column ?? t.mapping.none}
              tone={column ? 'ink' : missing.includes(field) ? 'warning' : 'muted'}
              testID={`map-${field}`}
              onPress={() => setChoosing(field)}
            />
          );
        })}
      </Card>
      {!mapping.type && <Notice message={t.mapping.withoutType} />}
      <Notice
        message={mapping.date || mapping.settled ? t.mapping.whichDate : t.mapping.withoutDate}
      />
      {choosing && (
        <ActionMenu
          visible
          title={t.mapping.fields[choosing]}
          onClose={() => setChoosing(null)}
          actions={[...header, undefined].map((column) => ({
            label:
              column === undefined
                ? t.mapping.none
                : [column, example(column)].filter(Boolean).join(' · '),
            chosen: column === mapping[choosing],
            testID: `column-${column ?? 'none'}`,
            onPress: () => choose(choosing, column),
          }))}
        />
      )}
    </StepScreen>
  );
}
