import type { SpellingAnswers } from '@seohak/importers';
import type { ReactElement } from 'react';
import { formatDate, useLanguage, useMessages } from '../../../i18n';
import { Card, ListRow } from '../../../ui';
import type { Step } from './steps';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';

export function SpellingStep({
  flow,
  job,
  question,
}: Extract<Step, { name: 'spelling' }> & { flow: ImportFlow }): ReactElement {
  const t = useMessages('importing').spelling;
  const language = useLanguage();
  const choices: { id: string; title: string; subtitle: string; answer: SpellingAnswers }[] =
    question.kind === 'date-order'
      ? question.readings.map(({ order, date }) => ({
          id: order,
          title: formatDate(date, language),
          subtitle: t.orders[order],
          answer: { dateOrder: order },
        }))
      : (['point', 'comma'] as const).map((mark) => ({
          id: mark,
          ...t.marks[mark],
          answer: { decimalMark: mark },
        }));
  return (
    <StepScreen
      flow={flow}
      heading={`${question.example}\n${question.kind === 'date-order' ? t.whichDate : t.whichNumber}`}
      lead={t.lead}
    >
      <Card>
        {choices.map(({ id, answer, ...words }) => (
          <ListRow
            key={id}
            {...words}
            testID={`spelling-${id}`}
            onPress={() => flow.resume({ ...job, spelling: { ...job.spelling, ...answer } })}
          />
        ))}
      </Card>
    </StepScreen>
  );
}
