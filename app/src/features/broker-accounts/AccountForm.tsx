import {
  type Account,
  accountKey,
  BROKER_IDS,
  type BrokerId,
  brokerName,
  DEFAULT_ACCOUNT_ID,
} from '@seohak/ledger';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useLanguage, useMessages } from '../../i18n';
import { haptics } from '../../platform/haptics';
import { accountsAtom, useAccountName } from '../../state/ledger';
import {
  Button,
  ChipGroup,
  Field,
  IconButton,
  Screen,
  space,
  Stack,
  SwitchRow,
  TextField,
  useDiscardGuard,
} from '../../ui';
import { useSaveEdits } from '../../widgets';
import { useDeleteAccount } from './useDeleteAccount';

const LONGEST_NAME = 30;

export function AccountForm({
  account,
  isNew,
}: {
  account: Account;
  isNew: boolean;
}): ReactElement {
  const t = useMessages('brokerAccounts');
  const common = useMessages('common');
  const language = useLanguage();
  const accounts = useAtomValue(accountsAtom);
  const nameOf = useAccountName();
  const save = useSaveEdits();
  const deleteAccount = useDeleteAccount();
  const { id, ...settings } = account;

  const nameProblem = (name: string): string | undefined => {
    if (name === '') return t.problems.noName;
    if (Array.from(name).length > LONGEST_NAME) return t.problems.longName(LONGEST_NAME);
    const isTaken = accounts.some((other) => other.id !== id && nameOf(other.id) === name);
    return isTaken ? t.problems.takenName : undefined;
  };
  const form = useForm({
    defaultValues: settings,
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    validators: {
      onDynamic: ({ value }) => {
        const name = nameProblem(value.name.trim());
        const broker = value.broker === null ? t.problems.noBroker : undefined;
        return (name ?? broker) ? { name, broker } : undefined;
      },
    },
    onSubmitMeta: { onSaved: (): void => undefined },
    onSubmit: async ({ value, meta }) => {
      const document = { key: accountKey(id), value: { ...value, name: value.name.trim() } };
      if (!(await save({ documents: [document] }))) return;
      haptics.saved();
      meta.onSaved();
    },
  });
  const { values, errorMap, isSubmitting, isDefaultValue } = useStore(form.store);
  const leave = useDiscardGuard(!isDefaultValue);

  const choose = (broker: BrokerId): void => {
    const suggested = values.broker ? brokerName(values.broker, language) : '';
    if (values.name === suggested) form.setFieldValue('name', brokerName(broker, language));
    form.setFieldValue('broker', broker);
  };
  const remove = async (): Promise<void> => {
    if (await deleteAccount(id)) leave();
  };

  return (
    <Screen
      title={isNew ? t.add : t.editTitle}
      surface="card"
      actions={
        !isNew &&
        id !== DEFAULT_ACCOUNT_ID && (
          <IconButton
            icon={Trash}
            label={common.delete}
            testID="delete-broker"
            onPress={() => void remove()}
          />
        )
      }
      footer={
        <Button
          label={common.save}
          busy={isSubmitting}
          testID="save-broker"
          onPress={() => void form.handleSubmit({ onSaved: leave })}
        />
      }
    >
      <Stack gap={space.lg}>
        <Field label={t.broker} error={errorMap.onDynamic?.broker} testID="broker">
          <ChipGroup
            label={t.broker}
            options={BROKER_IDS}
            nameOf={(broker) => brokerName(broker, language)}
            value={values.broker}
            testID="broker"
            onChange={choose}
          />
        </Field>
        <TextField
          label={t.name}
          hint={t.nameHint}
          error={errorMap.onDynamic?.name}
          testID="broker-name"
          value={values.name}
          onChangeText={(name) => form.setFieldValue('name', name)}
        />
        <SwitchRow
          label={t.ria}
          detail={t.riaDetail}
          value={values.isRia}
          onChange={(isRia) => form.setFieldValue('isRia', isRia)}
        />
      </Stack>
    </Screen>
  );
}
