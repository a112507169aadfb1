import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { isDemoAtom } from '../../../state/ledger';
import { pendingAtom } from '../../../state/user-data';
import { CARD_INSET, Row, SwipeToDelete, Text, Touchable, useTheme } from '../../../ui';
import { useDeleteEntry } from '../../../widgets';
import { PendingIcon } from '../figures/PendingIcon';
import type { EntryLine } from './entry-lines';
import { useEntryText } from './useEntryText';

/** Tap to edit, swipe to delete. The form has a Delete button for those who cannot swipe. */
export const EntryRow = memo(function EntryRow(line: EntryLine): ReactElement {
  const t = useMessages('portfolio');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const deleteEntry = useDeleteEntry();
  const { entry } = line.parsed;
  const { kind, date, terms, amount, won, details } = useEntryText(line);
  const isPending = useAtomValue(pendingAtom).entries.has(entry.id);
  const isDemo = useAtomValue(isDemoAtom);
  const isOversold = line.movement !== undefined && line.movement.missingUnits > 0n;
  return (
    <SwipeToDelete
      label={t.deleteEntry(`${kind} ${date}`)}
      enabled={!isDemo}
      testID="entry"
      onDelete={() => void deleteEntry(entry)}
    >
      <Touchable
        disabled={isDemo}
        style={styles.row}
        onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
      >
        <Row wrap gap={6} style={styles.line}>
          <Text variant="row">{kind}</Text>
          <Text variant="caption" tone="muted">
            {date}
          </Text>
          {isOversold && <TriangleAlert size={15} color={colors.danger} />}
          {isPending && <PendingIcon />}
          {amount !== null && (
            <Text variant="row" style={styles.end}>
              {amount}
            </Text>
          )}
        </Row>
        <Row wrap style={styles.line}>
          <Text variant="caption">{terms}</Text>
          {won !== null && (
            <Text variant="caption" tone="muted" style={styles.end}>
              {won}
            </Text>
          )}
        </Row>
        {details.length > 0 && (
          <Row wrap gap={4} style={styles.line}>
            {details.map((detail, index) => (
              <Text key={detail} variant="caption" tone="muted" style={styles.detail}>
                {index < details.length - 1 ? `${detail} ·` : detail}
              </Text>
            ))}
          </Row>
        )}
        {entry.note && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {entry.note}
          </Text>
        )}
      </Touchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: CARD_INSET, paddingVertical: 13 },
  line: { rowGap: 0 },
  detail: { flexShrink: 1 },
  end: { marginLeft: 'auto' },
});
