import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../i18n';
import { profileAtom, type Session, startSessionAtom } from '../../state/session';
import { toast } from '../../ui';
import { CodeStep } from './CodeStep';
import { MergeScreen } from './MergeScreen';
import { MethodStep } from './MethodStep';
import { NicknameForm } from './NicknameScreen';
import { isUsable, secondsUntilResend, sendCode, sentCodeAtom } from './sent-code';

/** Proves who the user is, asks a new one for a nickname, offers the merge, and goes back. */
export function SignInScreen(): ReactElement {
  const t = useMessages('signIn');
  const profile = useAtomValue(profileAtom);
  const startSession = useSetAtom(startSessionAtom);
  const [sent, setSent] = useAtom(sentCodeAtom);
  const [enteringCode, setEnteringCode] = useState(() => sent !== null && isUsable(sent));

  function signIn(session: Session): void {
    setSent(null);
    startSession(session);
    toast(t.signedIn);
  }

  async function askForCode(email: string): Promise<void> {
    const isOnItsWay = sent?.email === email && secondsUntilResend(sent.sentAt) > 0;
    if (!isOnItsWay) setSent(await sendCode(email));
    setEnteringCode(true);
  }

  if (profile?.nickname_chosen) return <MergeScreen />;
  if (profile) return <NicknameForm current="" />;
  if (sent && enteringCode) {
    return (
      <CodeStep
        sent={sent}
        onResent={setSent}
        onSignedIn={signIn}
        onOtherEmail={() => {
          setEnteringCode(false);
        }}
      />
    );
  }
  return <MethodStep lastEmail={sent?.email ?? ''} onEmail={askForCode} onSignedIn={signIn} />;
}
