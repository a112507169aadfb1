import { usTradeDate } from '@seohak/contract';
import { defaultSettlementDate, isForeignAccount } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement, Ref } from 'react';
import { Platform, type TextInput } from 'react-native';
import { formatDate, koreaDate, useLanguage, useMessages } from '../../i18n';
import { accountsAtom, useAccountName } from '../../state/ledger';
import { marketMinuteAtom } from '../../state/market';
import { Chip, ChipGroup, DateField, Field as FieldFrame, Row, Stack, TextField } from '../../ui';
import { SymbolPicker } from '../../widgets';
import { hintOf, labelOf, unitOf } from './field-text';
import { withField } from './model/changes';
import type { Field } from './model/values';
import { QuantityShortcuts } from './QuantityShortcuts';
import type { EntryFormState } from './useEntryForm';

interface EntryFieldProps {
  field: Field;
  form: EntryFormState;
  isNew: boolean;
  inputRef: Ref<TextInput>;
  onSubmit: () => void;
}

export function EntryField({
  field,
  form,
  isNew,
  inputRef,
  onSubmit,
}: EntryFieldProps): ReactElement {
  const t = useMessages('entryForm');
  const language = useLanguage();
  const accounts = useAtomValue(accountsAtom);
  const now = useAtomValue(marketMinuteAtom);
  const nameOf = useAccountName();
  const { values } = form;
  const value = values[field];
  const onChange = (text: string): void => form.change(withField(values, field, text));
  const frame = {
    label: labelOf(field, values.kind, t),
    hint: hintOf(field, values.kind, t),
    error: form.errors[field],
    testID: `entry-${field}`,
  };

  // On a phone that key only closes the keypad: saving there would skip the fields that it hid.
  const enterKey =
    Platform.OS === 'web' ? { onSubmitEditing: onSubmit } : { returnKeyType: 'done' as const };

  switch (field) {
    case 'account_id':
    case 'to_account_id':
      return (
        <FieldFrame {...frame}>
          <ChipGroup
            label={frame.label}
            options={accounts.map(({ id }) => id)}
            nameOf={nameOf}
            value={value}
            onChange={onChange}
          />
        </FieldFrame>
      );
    case 'to_symbol':
      return <SymbolPicker {...frame} value={value} onChange={onChange} />;
    case 'purchased_on':
      return <DateField {...frame} value={value} max={koreaDate(now)} onChange={onChange} />;
    case 'settled_on': {
      const isForeign = isForeignAccount(accounts.find(({ id }) => id === values.account_id));
      const isDated = /^(19|20)\d\d-/.test(values.purchased_on);
      const traded = isDated ? values.purchased_on : usTradeDate(now);
      const usual = defaultSettlementDate(values.kind, traded, isForeign);
      return (
        <Stack gap={0} align="stretch">
          <DateField
            {...frame}
            hint={t.settlementHint(formatDate(usual, language))}
            value={value}
            min={traded}
            onChange={onChange}
          />
          {value !== '' && (
            <Row>
              <Chip label={t.clearDate} onPress={() => onChange('')} />
            </Row>
          )}
        </Stack>
      );
    }
    case 'note':
      return (
        <TextField {...frame} ref={inputRef} value={value} onChangeText={onChange} {...enterKey} />
      );
    default:
      return (
        <Stack gap={0}>
          <TextField
            {...frame}
            ref={inputRef}
            inputMode={field.startsWith('ratio') ? 'numeric' : 'decimal'}
            autoComplete="off"
            prefix={unitOf(field)}
            suffix={field === 'quantity' ? t.sharesUnit : undefined}
            value={value}
            onChangeText={onChange}
            {...enterKey}
          />
          {(field === 'quantity' || field === 'amount_usd') && (
            <QuantityShortcuts form={form} isNew={isNew} />
          )}
        </Stack>
      );
  }
}
