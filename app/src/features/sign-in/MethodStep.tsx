import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import type { Session } from '../../state/session';
import { Button, Row, Screen, space, Stack, Text, TextField, Touchable } from '../../ui';
import { useLegalPages } from '../../widgets';
import { Headline } from './Headline';
import { ProviderButtons } from './ProviderButtons';
import { useAttempt } from './useAttempt';

interface MethodStepProps {
  lastEmail: string;
  onEmail: (email: string) => Promise<void>;
  onSignedIn: (session: Session) => void;
}

export function MethodStep({ lastEmail, onEmail, onSignedIn }: MethodStepProps): ReactElement {
  const t = useMessages('signIn');
  const openPage = useLegalPages();
  const attempt = useAttempt();
  const form = useForm({
    defaultValues: { email: lastEmail },
    onSubmit: ({ value }) => attempt.run(() => onEmail(value.email.trim().toLowerCase())),
  });
  const submit = (): void => void form.handleSubmit();

  return (
    <Screen title={t.title} surface="card" testID="sign-in">
      <Headline title={t.headline} detail={t.pitch} />
      <form.Field name="email">
        {(field) => (
          <TextField
            label={t.email}
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            testID="sign-in-email"
            value={field.state.value}
            error={attempt.refusal}
            onChangeText={(text) => {
              attempt.clear();
              field.handleChange(text);
            }}
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
      <Button label={t.sendCode} busy={attempt.busy} testID="sign-in-send-code" onPress={submit} />
      <ProviderButtons onSignedIn={onSignedIn} />
      <Stack gap={0} align="center" style={{ marginTop: space.md }}>
        <Text variant="caption" tone="muted" align="center">
          {t.consent}
        </Text>
        <Row wrap justify="center" gap={space.lg}>
          {(['terms', 'privacy'] as const).map((page) => (
            <Touchable
              key={page}
              role="link"
              onPress={() => {
                openPage(page);
              }}
            >
              <Text variant="label" style={{ textDecorationLine: 'underline' }}>
                {t[page]}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Stack>
    </Screen>
  );
}
