import type { Valuation } from '@seohak/ledger';
import { useAtom } from 'jotai';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatChange, useMessages } from '../../../i18n';
import { useMoney } from '../../../state/money';
import { hideAmountsAtom } from '../../../state/preferences';
import { ChangeText, IconButton, Row, Skeleton, Stack, Text } from '../../../ui';

interface HeadlineProps {
  label: string;
  valuation: Valuation;
  /** Prices are on their way. */
  isLoading: boolean;
  /** The start of the figures' test ids. */
  scope: string;
  /** A button beside the eye. */
  action?: ReactNode;
}

/** The one number first: what it is worth, and the return under it. */
export function Headline({
  label,
  valuation,
  isLoading,
  scope,
  action,
}: HeadlineProps): ReactElement {
  const t = useMessages('portfolio');
  const money = useMoney();
  const [isHidden, setHidden] = useAtom(hideAmountsAtom);
  return (
    <Stack gap={2}>
      <Text variant="caption" tone="muted" style={styles.label}>
        {label}
      </Text>
      {isLoading ? (
        <Stack gap={10} style={styles.loading}>
          <Skeleton width="65%" height={32} />
          <Skeleton width="45%" height={18} />
        </Stack>
      ) : (
        <>
          <Text variant="hero" fit testID={`${scope}-value`}>
            {money.amount(valuation.value)}
          </Text>
          <Row wrap gap={6} style={styles.gain}>
            <ChangeText
              testID={`${scope}-return`}
              text={formatChange(
                money.amount(valuation.gain, { signed: true }),
                valuation.gainPercent,
              )}
            />
            <Text variant="caption" tone="muted">
              {t.totalReturn}
            </Text>
          </Row>
        </>
      )}
      <Row gap={0} style={styles.corner}>
        {action}
        <IconButton
          icon={isHidden ? EyeOff : Eye}
          size={20}
          label={isHidden ? t.showAmounts : t.hideAmounts}
          testID={`${scope}-hide-amounts`}
          onPress={() => setHidden(!isHidden)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { paddingRight: 72 },
  loading: { paddingTop: 4 },
  gain: { rowGap: 0 },
  corner: { position: 'absolute', top: -14, right: -12 },
});
