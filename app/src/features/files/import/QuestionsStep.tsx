import type { Answer, Question } from '@seohak/importers';
import { type ReactElement, useState } from 'react';
import { formatDate, formatQuantity, useLanguage, useMessages } from '../../../i18n';
import { useSymbolName } from '../../../state/market';
import { Button, Row } from '../../../ui';
import { AnswerCards } from './answers/AnswerCards';
import { Problems } from './Problems';
import type { Step } from './steps';
import { StepScreen } from './StepScreen';
import { TargetAccount } from './TargetAccount';
import type { ImportFlow } from './useImportFlow';

function useWording(question: Question): { heading: string; lead: string } {
  const t = useMessages('importing').questions;
  const language = useLanguage();
  const name = useSymbolName(question.kind === 'security' ? '' : question.symbol);
  if (question.kind === 'security') {
    const { symbol, isin } = question.security;
    return t.security(
      [...new Set([question.security.name, symbol, isin])].filter(Boolean).join(' · '),
    );
  }
  const date = formatDate(question.date, language);
  if (question.kind === 'ratio') return t.ratio(name, date);
  if (question.kind === 'restated')
    return t.split(name, date, question.ratio.ratio_old, question.ratio.ratio_new);
  return t[question.kind](name, date, formatQuantity(question.quantity));
}

/** One question at a time. The import is planned again once all have an answer. */
export function QuestionsStep({
  flow,
  job,
  questions,
  problems,
}: Extract<Step, { name: 'questions' }> & { flow: ImportFlow }): ReactElement {
  const t = useMessages('importing').questions;
  const [given, setGiven] = useState<[string, Answer][]>([]);
  const answered = new Map([...job.answers, ...given]);
  const open = questions.filter(({ key }) => !answered.has(key));
  const question = (open[0] ?? questions[0]) as Question;

  function answer(these: Question[], reply: Answer): void {
    const all = [...given, ...these.map(({ key }): [string, Answer] => [key, reply])];
    setGiven(all);
    if (all.length >= questions.length)
      flow.resume({ ...job, answers: new Map([...job.answers, ...all]) });
  }

  // An unanswered split question would not leave rows out, but count them wrongly.
  const skippable = open.filter(({ kind }) => kind !== 'restated');
  const footer = (
    <Row align="stretch">
      {given.length > 0 && (
        <Button
          grow
          compact
          variant="secondary"
          label={t.previous}
          onPress={() => setGiven(given.slice(0, -1))}
        />
      )}
      {question.kind !== 'restated' && (
        <Button
          grow
          compact
          variant="secondary"
          label={t.skip}
          testID="answer-skip"
          onPress={() => answer([question], {})}
        />
      )}
      {skippable.length > 1 && (
        <Button
          grow
          compact
          variant="secondary"
          label={t.skipAll}
          testID="answer-skip-all"
          onPress={() => answer(skippable, {})}
        />
      )}
    </Row>
  );
  const position = Math.min(given.length + 1, questions.length);
  return (
    <StepScreen
      key={question.key}
      flow={flow}
      overline={questions.length > 1 ? t.position(position, questions.length) : undefined}
      {...useWording(question)}
      footer={footer}
    >
      <AnswerCards
        question={question}
        account={job.account}
        onAnswer={(reply) => answer([question], reply)}
      />
      {question.kind !== 'security' && (
        <TargetAccount job={{ ...job, answers: answered }} onChange={flow.resume} />
      )}
      <Problems problems={problems} />
    </StepScreen>
  );
}
