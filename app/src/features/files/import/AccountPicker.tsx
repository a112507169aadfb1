import type { AccountChoice } from '@seohak/importers';
import type { BrokerId } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../../i18n';
import { accountsAtom, useAccountName } from '../../../state/ledger';
import { Button, Divider, ListRow, PickerField, Sheet, TextField, useTheme } from '../../../ui';

interface AccountPickerProps {
  label: string;
  value: AccountChoice | null;
  onChange: (choice: AccountChoice) => void;
  /** The broker of an account made here. */
  broker?: BrokerId;
  /** An account that is not on offer. */
  except?: AccountChoice;
  hint?: string;
  testID: string;
}

const idOf = (choice: AccountChoice | null | undefined): string | undefined =>
  choice && 'id' in choice ? choice.id : undefined;

/** One of the user's accounts, or a new one that is made when the import is saved. */
export function AccountPicker({
  value,
  onChange,
  broker,
  except,
  ...field
}: AccountPickerProps): ReactElement {
  const t = useMessages('importing').account;
  const { colors } = useTheme();
  const nameOf = useAccountName();
  const accounts = useAtomValue(accountsAtom);
  const [isOpen, setOpen] = useState(false);
  const [name, setName] = useState('');
  const taken = [
    ...accounts.map((account) => account.name),
    except && 'name' in except ? except.name : '',
  ];
  const isTaken =
    name.trim() !== '' && taken.some((other) => other.toLowerCase() === name.trim().toLowerCase());

  function choose(choice: AccountChoice): void {
    setOpen(false);
    onChange(choice);
  }

  const canCreate = name.trim() !== '' && !isTaken;
  function create(): void {
    if (canCreate) choose({ name: name.trim(), broker });
  }

  const text = value && ('id' in value ? nameOf(value.id) : t.isNew(value.name));
  return (
    <>
      <PickerField
        {...field}
        text={text ?? ''}
        placeholder={t.choose}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={field.label} onClose={() => setOpen(false)}>
        {accounts
          .filter(({ id }) => id !== idOf(except))
          .map(({ id }) => (
            <ListRow
              key={id}
              title={nameOf(id)}
              trailing={id === idOf(value) ? <Check size={18} color={colors.ink} /> : null}
              testID={`account-${id}`}
              onPress={() => choose({ id })}
            />
          ))}
        <Divider />
        <TextField
          label={t.newName}
          value={name}
          maxLength={40}
          error={isTaken ? t.taken : undefined}
          testID="new-account-name"
          onChangeText={setName}
          onSubmitEditing={create}
        />
        <Button
          variant="secondary"
          label={t.create}
          disabled={!canCreate}
          testID="new-account"
          onPress={create}
        />
      </Sheet>
    </>
  );
}
