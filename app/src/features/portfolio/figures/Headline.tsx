import type { Valuation } from '@seohak/ledger';
import { useAtom } from 'jotai';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '../../../i18n';
import { useMoney } from '../../../state/money';
import { hideAmountsAtom } from '../../../state/preferences';
import { ChangeText, IconButton, Row, Skeleton, Stack, Text } from '../../../ui';
import { SIGNED, withPercent } from './text';

interface HeadlineProps {
  label: string;
  valuation: Valuation;
  /** Prices are on their way. */
  isLoading: boolean;
  /** The start of the figures' test ids. */
  scope: string;
}

/** The one number first: what it is worth, and the return under it. */
export function Headline({ label, valuation, isLoading, scope }: HeadlineProps): ReactElement {
  const t = useMessages('portfolio');
  const money = useMoney();
  const [isHidden, setHidden] = useAtom(hideAmountsAtom);
  return (
    <Stack gap={2}>
      <Text variant="caption" tone="muted">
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
              text={withPercent(money.amount(valuation.gain, SIGNED), valuation.gainPercent)}
            />
            <Text variant="caption" tone="muted">
              {t.totalReturn}
            </Text>
          </Row>
        </>
      )}
      <View style={styles.corner}>
        <IconButton
          icon={isHidden ? EyeOff : Eye}
          size={18}
          tone="muted"
          label={isHidden ? t.showAmounts : t.hideAmounts}
          testID={`${scope}-hide-amounts`}
          onPress={() => setHidden(!isHidden)}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  loading: { paddingTop: 4 },
  gain: { rowGap: 0 },
  corner: { position: 'absolute', top: -14, right: -12 },
});
