import { useForm, useStore } from '@tanstack/react-form';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { haptics } from '../../platform/haptics';
import { changeNickname, profileAtom } from '../../state/session';
import { Button, Screen, TextField, useDiscardGuard } from '../../ui';
import { Headline } from './Headline';
import { isWellFormedNickname } from './nickname';
import { SignInFirst } from './SignInFirst';
import { useAttempt } from './useAttempt';

export function NicknameScreen(): ReactElement {
  const profile = useAtomValue(profileAtom);
  return profile ? <NicknameForm current={profile.nickname} leaveOnSave /> : <SignInFirst />;
}

interface NicknameFormProps {
  current: string;
  leaveOnSave?: boolean;
}

export function NicknameForm({ current, leaveOnSave = false }: NicknameFormProps): ReactElement {
  const t = useMessages('signIn');
  const { save } = useMessages('common');
  const attempt = useAttempt();
  const form = useForm({
    defaultValues: { nickname: current },
    onSubmit: ({ value }): Promise<void> =>
      attempt.run(async () => {
        await changeNickname(value.nickname);
        haptics.saved();
        if (leaveOnSave) leave();
      }),
  });
  const leave = useDiscardGuard(useStore(form.store, ({ values }) => values.nickname !== current));
  const submit = (): void => void form.handleSubmit();

  return (
    <Screen
      title={t.nickname}
      surface="card"
      testID="nickname"
      footer={<Button label={save} busy={attempt.busy} testID="nickname-save" onPress={submit} />}
    >
      <Headline title={t.nicknameHeadline} detail={t.nicknamePitch} />
      <form.Field
        name="nickname"
        validators={{
          onSubmit: ({ value }) =>
            isWellFormedNickname(value) ? undefined : t.refusals.invalid_nickname,
        }}
      >
        {(field) => (
          <TextField
            autoFocus
            label={t.nickname}
            hint={t.nicknameHint}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            testID="nickname-input"
            value={field.state.value}
            error={field.state.meta.errors[0] ?? attempt.refusal}
            onChangeText={(text) => {
              attempt.clear();
              field.handleChange(text);
            }}
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
    </Screen>
  );
}
