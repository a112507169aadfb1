import { answerOf, SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_LIFETIME_MINUTES } from '@seohak/contract';
import { useForm } from '@tanstack/react-form';
import { type ReactElement, useEffect, useState } from 'react';
import { useMessages } from '../../i18n';
import { api } from '../../state/api';
import type { Session } from '../../state/session';
import { Button, Row, Screen, TextField, toast } from '../../ui';
import { Headline } from './Headline';
import { secondsUntilResend, sendCode, type SentCode } from './sent-code';
import { useAttempt } from './useAttempt';

interface CodeStepProps {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onOtherEmail: () => void;
  onSignedIn: (session: Session) => void;
}

/** A pasted code may come with spaces or the words around it. */
const digitsOf = (text: string): string =>
  text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_DIGITS);

export function CodeStep({
  sent,
  onResent,
  onOtherEmail,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const t = useMessages('signIn');
  const { confirm } = useMessages('common');
  const attempt = useAttempt();
  const form = useForm({
    defaultValues: { code: '' },
    onSubmit: ({ value: { code } }) =>
      attempt.run(async () => {
        onSignedIn(
          await answerOf(api.POST('/auth/verify', { body: { challenge: sent.challenge, code } })),
        );
      }),
  });
  const submit = (): void => void form.handleSubmit();
  const resend = (): void =>
    void attempt.run(async () => {
      onResent(await sendCode(sent.email));
      form.reset();
      toast(t.resent);
    });

  return (
    <Screen
      title={t.title}
      surface="card"
      testID="sign-in"
      footer={
        <Button label={confirm} busy={attempt.busy} testID="sign-in-verify" onPress={submit} />
      }
    >
      <Headline title={t.codeHeadline} detail={t.codeSentTo(sent.email)} />
      <form.Field
        name="code"
        validators={{
          onSubmit: ({ value }) =>
            value.length < SIGN_IN_CODE_DIGITS ? t.codeIncomplete(SIGN_IN_CODE_DIGITS) : undefined,
        }}
      >
        {(field) => (
          <TextField
            autoFocus
            label={t.code}
            hint={t.codeHint(SIGN_IN_CODE_LIFETIME_MINUTES)}
            inputMode="numeric"
            autoComplete="one-time-code"
            testID="sign-in-code"
            style={{ fontSize: 20, letterSpacing: 4 }}
            value={field.state.value}
            error={field.state.meta.errors[0] ?? attempt.refusal}
            onChangeText={(text) => {
              const code = digitsOf(text);
              if (code === field.state.value) return;
              attempt.clear();
              field.handleChange(code);
              if (code.length === SIGN_IN_CODE_DIGITS) submit();
            }}
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
      <Row wrap justify="space-between">
        <ResendButton key={sent.challenge} sentAt={sent.sentAt} onPress={resend} />
        <Button compact variant="plain" label={t.otherEmail} onPress={onOtherEmail} />
      </Row>
    </Screen>
  );
}

function ResendButton({ sentAt, onPress }: { sentAt: number; onPress: () => void }): ReactElement {
  const t = useMessages('signIn');
  const [seconds, setSeconds] = useState(() => secondsUntilResend(sentAt));
  useEffect(() => {
    const timer = setInterval(() => {
      setSeconds(secondsUntilResend(sentAt));
    }, 1000);
    return () => {
      clearInterval(timer);
    };
  }, [sentAt]);
  return (
    <Button
      compact
      variant="plain"
      label={seconds > 0 ? t.resendIn(seconds) : t.resend}
      disabled={seconds > 0}
      onPress={onPress}
    />
  );
}
