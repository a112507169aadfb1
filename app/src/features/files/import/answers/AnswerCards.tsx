import type { AccountChoice, Answer, Question } from '@seohak/importers';
import type { ReactElement } from 'react';
import { useMessages } from '../../../../i18n';
import { Card, ListRow } from '../../../../ui';
import { AccountPicker } from '../AccountPicker';
import { CostAnswer, RatioAnswer, SymbolAnswer } from './typed-answers';

interface AnswerCardsProps {
  question: Question;
  /** The account that the file goes into. */
  account: AccountChoice;
  onAnswer: (answer: Answer) => void;
}

/** The ways to answer one question. */
export function AnswerCards({
  question: { kind },
  account,
  onAnswer,
}: AnswerCardsProps): ReactElement {
  const t = useMessages('importing').questions;
  if (kind === 'restated') {
    return (
      <Card>
        <ListRow
          {...t.asTraded}
          testID="answer-as-traded"
          onPress={() => onAnswer({ restated: false })}
        />
        <ListRow
          {...t.restated}
          testID="answer-restated"
          onPress={() => onAnswer({ restated: true })}
        />
      </Card>
    );
  }
  return (
    <>
      {(kind === 'shares-in' || kind === 'shares-out') && (
        <Card>
          <AccountPicker
            label={kind === 'shares-in' ? t.fromAccount : t.toAccount}
            value={null}
            except={account}
            testID="answer-account"
            onChange={(other) => onAnswer({ account: other })}
          />
        </Card>
      )}
      {kind !== 'shares-out' && (
        <Card title={kind === 'shares-in' ? t.orCost : undefined}>
          {kind === 'security' && <SymbolAnswer onAnswer={onAnswer} />}
          {kind === 'ratio' && <RatioAnswer onAnswer={onAnswer} />}
          {(kind === 'opening' || kind === 'shares-in') && <CostAnswer onAnswer={onAnswer} />}
        </Card>
      )}
    </>
  );
}
