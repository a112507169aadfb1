import { CHAT_MESSAGE_CHARS } from '@seohak/contract';
import { useAtom } from 'jotai';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { formatKoreaDateTime, useLanguage, useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { storedAtom } from '../../../state/preferences';
import { Button, fonts, makeStyles, Notice, space, Text, Touchable, useTheme } from '../../../ui';
import { useErrorText } from '../useErrorText';
import type { ChatMessage } from '../wire';
import { inputProps } from './input-props';
import { useDraft } from './useDraft';

interface ComposerProps {
  isSignedIn: boolean;
  isOnline: boolean;
  mutedUntil: string | null;
  onShowRules: () => void;
  onSent: (message: ChatMessage) => void;
}

const hasPostedAtom = storedAtom('chat.hasPosted', false);

export function Composer(props: ComposerProps): ReactElement {
  const { isSignedIn, isOnline, mutedUntil, onShowRules, onSent } = props;
  const t = useMessages('chat');
  const language = useLanguage();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const [hasPosted, setHasPosted] = useAtom(hasPostedAtom);
  const draft = useDraft((message) => {
    setHasPosted(true);
    onSent(message);
  });

  if (!isSignedIn) {
    const signIn = (): void => {
      navigation.navigate('SignIn');
    };
    return <Button label={t.signInToChat} testID="chat-sign-in" onPress={signIn} />;
  }

  const isOpen = isOnline && mutedUntil === null;
  const canSend = isOpen && draft.canSend;
  const problem = draft.isTooLong
    ? t.errors.message_too_long
    : draft.error && errorText(draft.error);
  const send = (): void => {
    if (canSend) draft.send();
    input.current?.focus();
  };
  const platform = inputProps(send);

  return (
    <>
      {mutedUntil !== null && (
        <Notice
          tone="warning"
          message={t.mutedUntil(formatKoreaDateTime(Date.parse(mutedUntil), language))}
        />
      )}
      {problem && <Notice tone="danger" message={problem} testID="chat-error" />}
      {!hasPosted && isOpen && !problem && (
        <Touchable style={styles.agreement} onPress={onShowRules}>
          <Text
            variant="caption"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.underlined}
          >
            {t.agreement}
          </Text>
        </Touchable>
      )}
      <View style={[styles.box, isFocused && styles.focused]}>
        <TextInput
          {...platform}
          ref={input}
          multiline
          aria-label={t.placeholder}
          aria-disabled={!isOpen}
          testID="chat-input"
          readOnly={!isOpen}
          value={draft.text}
          placeholder={isOpen ? t.placeholder : t.closedPlaceholder}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          style={[styles.input, platform.style]}
          onChangeText={draft.edit}
          onFocus={() => {
            setFocused(true);
          }}
          onBlur={() => {
            setFocused(false);
          }}
        />
        <Text
          variant="caption"
          tone={draft.isTooLong ? 'danger' : 'muted'}
          maxFontSizeMultiplier={1.2}
          testID="chat-count"
          style={styles.count}
        >
          {`${draft.length}/${CHAT_MESSAGE_CHARS}`}
        </Text>
        <Touchable label={t.send} testID="chat-send" disabled={!canSend} onPress={send}>
          <View style={[styles.send, canSend && styles.ready]}>
            <ArrowUp size={20} color={canSend ? colors.onInk : colors.muted} />
          </View>
        </Touchable>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  agreement: { marginVertical: -space.sm, paddingVertical: space.sm },
  underlined: { textDecorationLine: 'underline' },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    padding: 2,
    paddingLeft: space.lg,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.muted },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    maxHeight: 132,
    paddingHorizontal: 0,
    paddingTop: 11,
    paddingBottom: 11,
    // Any smaller and iOS Safari zooms the page on focus.
    fontSize: 16,
    lineHeight: 22,
    color: colors.ink,
  },
  count: { marginBottom: 13 },
  send: { alignSelf: 'center', padding: space.sm, borderRadius: 18, backgroundColor: colors.fill },
  ready: { backgroundColor: colors.ink },
}));
