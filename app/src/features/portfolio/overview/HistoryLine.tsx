import { addDays } from '@seohak/contract';
import { historyRange, toFloat, ZERO } from '@seohak/ledger';
import { atom, useAtomValue } from 'jotai';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { holdingsAtom, tradingDayAtom, useHistory } from '../../../state/ledger';
import { currencyAtom } from '../../../state/preferences';
import { AreaSparkline, Skeleton, Touchable, useAfterPaint } from '../../../ui';

const HEIGHT = 64;
const DAYS_SHOWN = 365;

const hasPastAtom = atom((get) =>
  get(holdingsAtom).open.some(({ security: { movements } }) => {
    const first = movements[0]?.parsed.entry.purchased_on;
    return first !== undefined && first < get(tradingDayAtom);
  }),
);

function Line(): ReactElement | null {
  const t = useMessages('portfolio');
  const navigation = useAppNavigation();
  const { history, status } = useHistory(useAtomValue(currencyAtom));
  const tradingDay = useAtomValue(tradingDayAtom);
  const [width, setWidth] = useState(0);
  const { values, tone } = useMemo(() => {
    const { points, gain } = historyRange(history, addDays(tradingDay, -DAYS_SHOWN));
    return {
      values: points.flatMap(({ value }) => (value === null ? [] : toFloat(value))),
      // Coloured by what was earned: a line also rises when money is put in.
      tone: !gain ? 'muted' : gain > ZERO ? 'up' : 'down',
    } as const;
  }, [history, tradingDay]);
  if (status === 'loading') return <Skeleton width="100%" height={HEIGHT} />;
  if (status === 'failed' || values.length < 2) return null;
  return (
    <Touchable
      label={t.history}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPress={() => navigation.navigate('History')}
    >
      {width > 0 && (
        <AreaSparkline
          values={values}
          tone={tone}
          width={width}
          height={HEIGHT}
          testID="history-line"
        />
      )}
    </Touchable>
  );
}

/** The last year's value, which opens History. It is worked out after the first paint. */
export const HistoryLine = memo(function HistoryLine(): ReactElement | null {
  const hasPast = useAtomValue(hasPastAtom);
  const isPainted = useAfterPaint();
  if (!hasPast) return null;
  return isPainted ? <Line /> : <View style={{ height: HEIGHT }} />;
});
