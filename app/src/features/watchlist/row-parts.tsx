import { atom, useAtomValue } from 'jotai';
import { atomFamily } from 'jotai-family';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n';
import { useSymbolName } from '../../state/market';
import { pendingAtom } from '../../state/user-data';
import { makeStyles, Row, space, Stack, Text, useTheme } from '../../ui';

const isPendingAtom = atomFamily((symbol: string) =>
  atom((get) => get(pendingAtom).symbols.has(symbol)),
);

export function RowName({ symbol }: { symbol: string }): ReactElement {
  const t = useMessages('watchlist');
  const { colors } = useTheme();
  return (
    <Stack grow gap={1}>
      <Text variant="row" numberOfLines={2} style={{ lineHeight: 19 }}>
        {useSymbolName(symbol)}
      </Text>
      <Row gap={space.xs}>
        <Text variant="caption" tone="muted">
          {symbol}
        </Text>
        {useAtomValue(isPendingAtom(symbol)) && (
          <View role="img" aria-label={t.pending} testID={`watch-pending-${symbol}`}>
            <CloudUpload size={14} color={colors.muted} />
          </View>
        )}
      </Row>
    </Stack>
  );
}

/** Both kinds of row have one height, so that the list stays in place when editing starts. */
export const useRowStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: 20,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
}));
