import { addDays } from '@seohak/contract';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatDuration,
  formatKoreaDateTime,
  formatKoreaTime,
  koreaDate,
  useLanguage,
  useMessages,
} from '../../i18n';
import { marketMinuteAtom, sessionAtom } from '../../state/market';
import { Card, makeStyles, radius, Row, Stack, Text, useTheme } from '../../ui';
import { unusualDay } from './unusual-day';

const SESSION_COLORS = {
  PRE: 'preMarket',
  REGULAR: 'success',
  POST: 'afterHours',
  CLOSED: 'muted',
} as const;

function useNextSessionText(): string {
  const t = useMessages('market');
  const language = useLanguage();
  const now = useAtomValue(marketMinuteAtom);
  const { session, startsAt } = useAtomValue(sessionAtom).next;
  const time = formatKoreaTime(startsAt);
  const nearDays: Partial<Record<string, string>> = {
    [koreaDate(now)]: t.today(time),
    [addDays(koreaDate(now), 1)]: t.tomorrow(time),
  };
  const when = nearDays[koreaDate(startsAt)] ?? formatKoreaDateTime(startsAt, language);
  const wait = t.startsIn(formatDuration(startsAt - now, language));
  const next = session === 'CLOSED' ? t.endsAt(when) : t.nextSession(t.sessions[session], when);
  return `${next} · ${wait}`;
}

/** The session under way, the next one, and how far the trading day has come, in Korea time. */
export function SessionBanner(): ReactElement {
  const t = useMessages('market');
  const { colors } = useTheme();
  const styles = useStyles();
  const now = useAtomValue(marketMinuteAtom);
  const state = useAtomValue(sessionAtom);
  const { session, hours } = state;
  const unusual = unusualDay(state, now);
  const spans = [
    { name: 'PRE', start: hours.preStart, end: hours.open },
    { name: 'REGULAR', start: hours.open, end: hours.close },
    { name: 'POST', start: hours.close, end: hours.postEnd },
  ] as const;
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" style={styles.heading}>
        <Row>
          <View style={[styles.dot, { backgroundColor: colors[SESSION_COLORS[session]] }]} />
          <Text variant="row" testID="session">
            {t.sessions[session]}
          </Text>
        </Row>
        <Text variant="caption" tone="muted" testID="next-session">
          {useNextSessionText()}
        </Text>
      </Row>
      <Row
        gap={3}
        role="img"
        aria-label={t.timeline(formatKoreaTime(hours.open), formatKoreaTime(hours.close))}
      >
        {spans.map(({ name, start, end }) => {
          const passed = Math.min(1, Math.max(0, (now - start) / (end - start)));
          const color = name === session ? colors[SESSION_COLORS[name]] : colors.muted;
          return (
            <Stack key={name} grow gap={6}>
              <View style={styles.track}>
                <View
                  style={[
                    styles.passed,
                    { width: `${passed * 100}%`, backgroundColor: color },
                    name !== session && styles.over,
                  ]}
                />
              </View>
              <Row gap={0} justify="space-between">
                {(name === 'POST' ? [start, end] : [start]).map((instant) => (
                  <Text key={instant} variant="small" tone="muted" maxFontSizeMultiplier={1.1}>
                    {formatKoreaTime(instant)}
                  </Text>
                ))}
              </Row>
            </Stack>
          );
        })}
      </Row>
      {unusual && (
        <Text variant="caption" tone="warning" testID="unusual-day">
          {unusual === 'holiday' ? t.holiday : t.earlyClose(formatKoreaTime(hours.close))}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 12 },
  heading: { rowGap: 2 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.fill },
  passed: { height: 6, borderRadius: radius.pill },
  over: { opacity: 0.4 },
}));
