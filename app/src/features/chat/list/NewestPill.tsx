import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../../i18n';
import { makeStyles, radius, space, Text, Touchable, useTheme } from '../../../ui';
import { isBefore } from '../room/history';
import type { MessageRow } from './rows';

interface NewestPillProps {
  messages: MessageRow[];
  onPress: () => void;
}

/** Mounted when the reader scrolls away from the end, and counts what has arrived since. */
export function NewestPill({ messages, onPress }: NewestPillProps): ReactElement {
  const t = useMessages('chat');
  const { colors } = useTheme();
  const styles = useStyles();
  const [lastSeen] = useState(messages.at(-1)?.message);
  const unseen = messages.filter(({ message }) => !lastSeen || isBefore(lastSeen, message)).length;
  return (
    <View style={styles.place}>
      <Touchable
        label={unseen > 0 ? undefined : t.toNewest}
        testID="chat-newest"
        style={styles.pill}
        onPress={onPress}
      >
        {unseen > 0 && (
          <Text variant="label" tone="onInk">
            {t.newMessages(unseen)}
          </Text>
        )}
        <ArrowDown size={16} color={colors.onInk} />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: { position: 'absolute', bottom: space.sm, right: space.lg },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.ink,
  },
}));
