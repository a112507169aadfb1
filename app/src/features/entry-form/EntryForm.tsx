import type { Entry } from '@seohak/contract';
import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatDate, useLanguage, useMessages } from '../../i18n';
import { hasAccountsAtom } from '../../state/ledger';
import {
  Button,
  IconButton,
  Notice,
  Row,
  Screen,
  space,
  SwitchRow,
  toast,
  useDiscardGuard,
} from '../../ui';
import { useDeleteEntry } from '../../widgets';
import { EntryField } from './EntryField';
import { detailsLabelOf } from './field-text';
import { KindChooser } from './KindChooser';
import { withKind } from './model/changes';
import { type Field, type FormValues, isTrade, layoutOf } from './model/values';
import { SymbolField } from './SymbolField';
import { TradeTotal } from './TradeTotal';
import { useEntryForm } from './useEntryForm';
import { useRevealField } from './useRevealField';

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
  const hasAccounts = useAtomValue(hasAccountsAtom);
  const { scrollRef, contentRef, frameRef, inputRef, reveal } = useRevealField();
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
    if (first) reveal(first);
  };
  const another = (): void => {
    toast(t.saved);
    onAnother?.(values);
  };
  const remove = async (entry: Entry): Promise<void> => {
    if (await deleteEntry(entry)) leave();
  };
  const draw = (field: Field): ReactElement | false =>
    (field !== 'account_id' || hasAccounts || kind === 'transfer') && (
      <View key={field} ref={frameRef(field)}>
        <EntryField
          field={field}
          form={form}
          isNew={!edited}
          inputRef={inputRef(field)}
          onSubmit={() => void submit(leave)}
        />
      </View>
    );

  return (
    <Screen
      title={edited ? t.editTitle : t.newTitles[kind]}
      surface="card"
      scrollRef={scrollRef}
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
          <Row align="stretch">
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
      <View ref={contentRef} style={{ gap: space.lg }}>
        {(!edited || isTrade(kind)) && (
          <KindChooser
            value={kind}
            tradesOnly={edited !== undefined}
            onChange={(chosen) => form.change(withKind(values, chosen))}
          />
        )}
        {intro && <Notice message={intro} />}
        <View ref={frameRef('symbol')}>
          <SymbolField form={form} isNew={!edited} />
        </View>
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
                label={detailsLabelOf(kind, t)}
                testID="entry-details"
                onPress={() => setExpanded(true)}
              />
            )}
      </View>
    </Screen>
  );
}
