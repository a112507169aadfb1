import type { Entry } from '@seohak/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { formatDate, useLanguage, useMessages } from '../../i18n';
import {
  Button,
  IconButton,
  Notice,
  Row,
  Screen,
  space,
  Stack,
  SwitchRow,
  toast,
  useDiscardGuard,
} from '../../ui';
import { useDeleteEntry } from '../../widgets/useDeleteEntry';
import { EntryField } from './EntryField';
import { labelOf } from './field-text';
import { KindChooser } from './KindChooser';
import { withKind } from './model/changes';
import { type Field, type FormValues, isTrade, layoutOf } from './model/values';
import { SymbolField } from './SymbolField';
import { TradeTotal } from './TradeTotal';
import { useEntryForm } from './useEntryForm';

interface EntryFormProps {
  initial: FormValues;
  edited?: Entry;
  /** Opens an empty form after this one is saved. */
  onAnother?: (saved: FormValues) => void;
}

export function EntryForm({ initial, edited, onAnother }: EntryFormProps): ReactElement {
  const t = useMessages('entryForm');
  const common = useMessages('common');
  const language = useLanguage();
  const form = useEntryForm(initial, edited);
  const leave = useDiscardGuard(form.isDirty);
  const deleteEntry = useDeleteEntry();
  const inputs = useRef(new Map<Field, TextInput | null>());
  const { values, errors } = form;
  const { kind } = values;
  const { main, details } = layoutOf(values);
  const [isExpanded, setExpanded] = useState(
    edited !== undefined && details.some((field) => initial[field] !== ''),
  );
  const intro = kind === 'buy' || kind === 'sell' || kind === 'dividend' ? null : t.intros[kind];

  const submit = async (onSaved: () => void): Promise<void> => {
    const found = await form.submit(onSaved);
    if (details.some((field) => field in found)) setExpanded(true);
    const first = (['symbol', ...main, ...details] as const).find((field) => field in found);
    if (!first) return;
    // Focus scrolls a text field into view. Any other field's error may be off the screen.
    const input = inputs.current.get(first);
    if (input) input.focus();
    else
      toast.error(t.problemIn(labelOf(first, kind, t), found[first] ?? ''), {
        id: 'entry-problem',
      });
  };
  const another = (): void => {
    toast(t.saved);
    onAnother?.(values);
  };
  const remove = async (entry: Entry): Promise<void> => {
    if (await deleteEntry(entry)) leave();
  };
  const draw = (field: Field): ReactElement => (
    <EntryField
      key={field}
      field={field}
      form={form}
      isNew={!edited}
      inputRef={(input) => void inputs.current.set(field, input)}
      onSubmit={() => void submit(leave)}
    />
  );

  return (
    <Screen
      title={edited ? t.editTitle : t.newTitles[kind]}
      surface="card"
      testID="entry-form"
      actions={
        edited && (
          <IconButton
            icon={Trash}
            label={common.delete}
            testID="delete-entry"
            onPress={() => void remove(edited)}
          />
        )
      }
      footer={
        <>
          {errors.ledger && <Notice tone="danger" message={errors.ledger} testID="ledger-error" />}
          <TradeTotal form={form} />
          <Row>
            {onAnother && kind === 'opening' && (
              <Button
                grow
                variant="secondary"
                label={t.saveAndNext}
                disabled={form.isSaving}
                testID="save-and-next"
                onPress={() => void submit(another)}
              />
            )}
            <Button
              grow
              label={common.save}
              busy={form.isSaving}
              testID="save-entry"
              onPress={() => void submit(leave)}
            />
          </Row>
        </>
      }
    >
      <Stack gap={space.lg}>
        {(!edited || isTrade(kind)) && (
          <KindChooser
            value={kind}
            tradesOnly={edited !== undefined}
            onChange={(chosen) => form.change(withKind(values, chosen))}
          />
        )}
        {intro && <Notice message={intro} />}
        <SymbolField form={form} isNew={!edited} />
        {main.map(draw)}
        {initial.isRestated && edited?.shares_as_of && (
          <SwitchRow
            label={t.restated}
            detail={t.restatedDetail(formatDate(edited.shares_as_of, language))}
            value={values.isRestated}
            onChange={(isRestated) => form.change({ isRestated })}
          />
        )}
        {isExpanded
          ? details.map(draw)
          : details.length > 0 && (
              <Button
                compact
                variant="plain"
                icon={ChevronDown}
                label={kind === 'opening' ? t.dateAndNote : t.details}
                testID="entry-details"
                onPress={() => setExpanded(true)}
              />
            )}
      </Stack>
    </Screen>
  );
}
