import { BLANK_ENTRY, type Entry, type EntryDraft } from '@seohak/contract';
import { oversaleCausedBy } from '@seohak/ledger';
import { revalidateLogic, useForm, useStore as useFormStore } from '@tanstack/react-form';
import { useStore } from 'jotai';
import { useState } from 'react';
import { formatDate, formatQuantity, useLanguage, useMessages } from '../../i18n';
import { haptics } from '../../platform/haptics';
import { ledgerAtom, replayOptionsAtom } from '../../state/ledger';
import { knownSymbolsAtom } from '../../state/market';
import { entriesAtom, useUserDataActions } from '../../state/user-data';
import { useSaveEdits } from '../../widgets';
import { draftOf, problemsOf } from './model/draft';
import { type Field, type FormValues, isByAmount } from './model/values';

/** `ledger` is about another entry than this one. */
export type FormErrors = Partial<Record<Field | 'ledger', string>>;

export interface EntryFormState {
  values: FormValues;
  draft: EntryDraft;
  errors: FormErrors;
  isDirty: boolean;
  isSaving: boolean;
  change: (values: Partial<FormValues>) => void;
  /** Resolves to what is wrong, or calls `onSaved` once the entry is on disk. */
  submit: (onSaved: () => void) => Promise<FormErrors>;
}

function useCheck(base: EntryDraft, edited: Entry | undefined): (values: FormValues) => FormErrors {
  const t = useMessages('entryForm');
  const language = useLanguage();
  const atoms = useStore();

  const isKnown = (symbol: string): boolean =>
    symbol === edited?.symbol ||
    atoms.get(knownSymbolsAtom).has(symbol) ||
    atoms.get(ledgerAtom).securities.has(symbol);

  return (values) => {
    const problems = problemsOf(values, base, Date.now());
    if (!isKnown(values.symbol)) problems.symbol = 'no_symbol';
    const found = Object.entries(problems).map(
      ([field, code]) => [field, t.problems[code]] as const,
    );
    if (found.length > 0) return Object.fromEntries(found);
    if (!edited && ['buy', 'opening', 'dividend'].includes(values.kind)) return {};

    const entry = { ...draftOf(values, base), created_at: '', updated_at: '', deleted: false };
    const short = oversaleCausedBy(entry, atoms.get(entriesAtom), atoms.get(replayOptionsAtom));
    if (!short) return {};
    if (short.entry.id !== entry.id) {
      return { ledger: t.leavesShort(formatDate(short.entry.purchased_on, language)) };
    }
    const field = isByAmount(values) ? 'amount_usd' : 'quantity';
    return { [field]: t.oversold(formatQuantity(short.available)) };
  };
}

export function useEntryForm(initial: FormValues, edited: Entry | undefined): EntryFormState {
  const { newId, nextSequence } = useUserDataActions();
  const save = useSaveEdits();
  // The id is chosen once, so that a second tap on Save cannot make a second entry.
  const [base] = useState<EntryDraft>(
    () =>
      edited ?? {
        ...BLANK_ENTRY,
        id: newId(),
        sequence: nextSequence(),
        kind: initial.kind,
        symbol: initial.symbol,
        purchased_on: initial.purchased_on,
      },
  );
  const check = useCheck(base, edited);
  const form = useForm({
    defaultValues: initial,
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    validators: {
      onDynamic: ({ value }) => {
        const errors = check(value);
        return Object.keys(errors).length > 0 ? errors : undefined;
      },
    },
    onSubmitMeta: { onSaved: (): void => undefined },
    onSubmit: async ({ value, meta }) => {
      if (!(await save({ entries: [draftOf(value, base)] }))) return;
      haptics.saved();
      meta.onSaved();
    },
  });
  const { values, errorMap, isSubmitting } = useFormStore(form.store);
  return {
    values,
    draft: draftOf(values, base),
    errors: errorMap.onDynamic ?? {},
    isDirty: JSON.stringify({ ...values, kind: initial.kind }) !== JSON.stringify(initial),
    isSaving: isSubmitting,
    change(changed) {
      for (const [name, value] of Object.entries(changed)) {
        form.setFieldValue(name as keyof FormValues, value);
      }
    },
    async submit(onSaved) {
      await form.handleSubmit({ onSaved });
      return form.state.errorMap.onDynamic ?? {};
    },
  };
}
