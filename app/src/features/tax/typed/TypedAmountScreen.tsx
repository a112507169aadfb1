import {
  abs,
  canBeNegative,
  negate,
  readTypedAmount,
  toPlain,
  TYPED_AMOUNTS,
  type TypedAmount,
  typedAmountKey,
  ZERO,
} from '@seohak/ledger';
import { useForm, useStore } from '@tanstack/react-form';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { formatKrw, formatNumber, useMessages } from '../../../i18n';
import { typedAmountsAtom } from '../../../state/ledger';
import { Button, Screen, Segmented, Text, TextField, useDiscardGuard } from '../../../ui';
import { UserDataGate, useSaveEdits } from '../../../widgets';
import { useYearParam } from '../year-param';

function AmountForm({ year, name }: { year: number; name: TypedAmount }): ReactElement {
  const t = useMessages('tax');
  const common = useMessages('common');
  const save = useSaveEdits();
  const saved = useAtomValue(typedAmountsAtom)(year, name);
  const key = typedAmountKey(year, name);
  const { signs } = t;
  const [plus, minus] =
    name === 'otherGain' ? [signs.gain, signs.loss] : [signs.bought, signs.sold];

  const form = useForm({
    // A phone's number pad has no minus, so the sign is a choice of its own.
    defaultValues: {
      text: saved === ZERO ? '' : formatNumber(abs(saved), 0),
      sign: saved < ZERO ? 'minus' : 'plus',
    },
    onSubmit: async ({ value: { text, sign } }) => {
      const typed = readTypedAmount(name, text);
      if (typeof typed === 'string') return;
      const amount = sign === 'minus' ? negate(abs(typed)) : typed;
      const edits =
        amount === ZERO
          ? { deleteDocuments: [key] }
          : { documents: [{ key, value: toPlain(amount) }] };
      if (await save(edits)) leave();
    },
  });
  const leave = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));
  const isSaving = useStore(form.store, (state) => state.isSubmitting);
  const submit = (): void => void form.handleSubmit();
  const problemOf = ({ value }: { value: string }): string | undefined => {
    const typed = readTypedAmount(name, value);
    return typeof typed === 'string' ? t[typed] : undefined;
  };
  // Read back with separators, where a zero too many shows.
  const hintOf = (text: string): string => {
    const typed = readTypedAmount(name, text);
    return typeof typed === 'string' || typed === ZERO ? t.emptyClears : formatKrw(typed);
  };

  return (
    <Screen
      title={`${t.year(year)} · ${t.typed[name].title}`}
      surface="card"
      footer={<Button label={common.save} busy={isSaving} testID="save-amount" onPress={submit} />}
    >
      <Text tone="muted">{t.typed[name].help}</Text>
      {canBeNegative(name) && (
        <form.Field name="sign">
          {(field) => (
            <Segmented
              label={t.sign}
              options={[
                { value: 'plus', label: plus },
                { value: 'minus', label: minus, testID: 'amount-minus' },
              ]}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      )}
      <form.Field name="text" validators={{ onSubmit: problemOf }}>
        {(field) => (
          <TextField
            autoFocus
            label={t.amount}
            prefix="₩"
            inputMode="numeric"
            maxLength={30}
            hint={hintOf(field.state.value)}
            error={field.state.meta.errors[0]}
            testID="amount"
            value={field.state.value}
            onChangeText={field.handleChange}
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
    </Screen>
  );
}

export function TypedAmountScreen(params: { year: string; name: string }): ReactElement {
  const t = useMessages('tax');
  const year = useYearParam(params.year);
  const name = TYPED_AMOUNTS.find((known) => known === params.name) ?? 'otherGain';
  return (
    <UserDataGate title={t.typed[name].title}>
      <AmountForm year={year} name={name} />
    </UserDataGate>
  );
}
