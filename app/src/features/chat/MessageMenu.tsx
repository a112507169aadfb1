import { answerOf } from '@seohak/contract';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { api } from '../../state/api';
import { ActionMenu, type MenuAction, offerUndo, Text, toast } from '../../ui';
import { nicknameOf } from './list/rows';
import { MUTE_LENGTHS, useModerate } from './moderation/requests';
import { useSetBlocked } from './standing';
import { useErrorText } from './useErrorText';
import type { Author, ChatMessage, Standing } from './wire';

interface MessageMenuProps {
  message: ChatMessage | null;
  isSignedIn: boolean;
  standing: Standing | undefined;
  onClose: () => void;
}

export function MessageMenu(props: MessageMenuProps): ReactElement | null {
  const { message, isSignedIn, standing, onClose } = props;
  const t = useMessages('chat');
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const setBlocked = useSetBlocked().mutateAsync;
  const moderate = useModerate().mutateAsync;
  const [toMute, setToMute] = useState<Author | null>(null);

  const showFailure = (error: unknown): void => void toast.error(errorText(error));

  /** A menu item's work: the request, then a toast that says how it went. */
  function attempt(request: () => Promise<unknown>, done: string, undo?: typeof request) {
    const tell = (): void => {
      if (undo) offerUndo(done, t.undo, () => void undo().catch(showFailure));
      else toast(done);
    };
    return (): void => {
      if (isSignedIn) request().then(tell, showFailure);
      else navigation.navigate('SignIn');
    };
  }

  function actionsFor({ id, author_id, nickname, from_moderator }: ChatMessage): MenuAction[] {
    const isOwn = author_id === standing?.author_id;
    const report = (): Promise<unknown> =>
      answerOf(api.POST('/reports', { body: { message_id: id } }));
    const actions: MenuAction[] = [];
    if (!isOwn) actions.push({ label: t.report, icon: Flag, onPress: attempt(report, t.reported) });
    if (!isOwn && author_id) {
      const block = (isBlocked: boolean) => () => setBlocked({ author_id, isBlocked });
      const onPress = attempt(block(true), t.blocked(nickname), block(false));
      actions.push({ label: t.block, icon: Ban, onPress });
    }
    if (!standing?.is_moderator) return actions;

    const decide = (action: 'hide' | 'restore') => () => moderate({ action, id });
    const onHide = attempt(decide('hide'), t.hidden, decide('restore'));
    actions.push({ label: t.hide, icon: EyeOff, destructive: true, onPress: onHide });
    if (author_id && !isOwn && !from_moderator) {
      const onPress = (): void => {
        setToMute({ author_id, nickname });
      };
      actions.push({ label: t.mute, icon: VolumeX, destructive: true, onPress });
    }
    return actions;
  }

  if (toMute) {
    const { author_id, nickname } = toMute;
    const lengths = MUTE_LENGTHS.map(({ name, minutes }) => ({
      label: t.muteLengths[name],
      onPress: attempt(() => moderate({ action: 'mute', author_id, minutes }), t.muted(nickname)),
    }));
    const close = (): void => {
      setToMute(null);
    };
    return <ActionMenu visible title={t.muteFor(nickname)} actions={lengths} onClose={close} />;
  }
  return (
    message && (
      <ActionMenu
        visible
        title={nicknameOf(message, t)}
        actions={actionsFor(message)}
        testID="chat-menu"
        onClose={onClose}
      >
        <Text tone="muted" numberOfLines={2}>
          {message.body}
        </Text>
      </ActionMenu>
    )
  );
}
