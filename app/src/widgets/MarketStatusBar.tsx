import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { formatRecentTime, useLanguage, useMessages } from '../i18n';
import { feedStateAtom, marketMinuteAtom, providerAtom, updatedAtAtom } from '../state/market';
import { onlineAtom } from '../state/network';
import { makeStyles, radius, Row, space, Stack, Text, useTheme } from '../ui';

function LastUpdated(): ReactElement | null {
  const t = useMessages('market');
  const language = useLanguage();
  const updatedAt = useAtomValue(updatedAtAtom);
  const now = useAtomValue(marketMinuteAtom);
  if (updatedAt === null) return null;
  return (
    <Text variant="caption" tone="muted" testID="last-updated">
      {t.lastUpdated(formatRecentTime(updatedAt, now, language))}
    </Text>
  );
}

interface MarketStatusBarProps {
  actions?: ReactNode;
  /** Set while a live connection of the screen's own is lost. It stands in place of the cause. */
  disconnection?: string;
}

/** Says when the prices on a screen are not live and real: offline, delayed or sample data. */
export function MarketStatusBar({
  actions,
  disconnection,
}: MarketStatusBarProps): ReactElement | null {
  const t = useMessages('market');
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useAtomValue(onlineAtom);
  const isDelayed = useAtomValue(feedStateAtom) === 'delayed';
  const isSample = useAtomValue(providerAtom) === 'sample';
  const isOld = !isOnline || isDelayed;
  const cause = disconnection ?? (isOnline ? isDelayed && t.delayed : t.offline);
  if (!cause && !isSample && !actions) return null;
  const isConnected = isOnline && disconnection === undefined;
  const Icon = isConnected ? Clock : WifiOff;
  return (
    <Stack gap={6} style={[styles.frame, !!actions && styles.aboveList]}>
      {cause && (
        <Row
          wrap
          gap={6}
          role="status"
          testID={isConnected ? 'delayed-bar' : 'offline-bar'}
          style={styles.bar}
        >
          <Row gap={6} style={styles.cause}>
            <Icon size={14} color={colors.ink} />
            <Text variant="label" style={styles.words}>
              {cause}
            </Text>
          </Row>
          {isOld && <LastUpdated />}
        </Row>
      )}
      {(isSample || !!actions) && (
        <Row>
          {isSample && (
            <Row gap={space.xs} style={styles.sample}>
              <FlaskConical size={12} color={colors.muted} />
              <Text variant="micro" tone="muted" testID="sample-data">
                {t.sampleData}
              </Text>
            </Row>
          )}
          <Row gap={0} style={styles.actions}>
            {actions}
          </Row>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  bar: {
    rowGap: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  aboveList: { rowGap: 0, paddingBottom: 0 },
  actions: { marginLeft: 'auto', marginRight: -10 },
  cause: { flexGrow: 1, flexShrink: 1 },
  words: { flexShrink: 1 },
  sample: { paddingHorizontal: space.xs },
}));
