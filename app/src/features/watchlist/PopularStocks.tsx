import { bundledSymbols } from '@seohak/contract/symbols';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useLanguage } from '../../i18n';
import { displayName } from '../../state/market';
import { watchlistAtom } from '../../state/user-data';
import { Chip, Row } from '../../ui';
import { useWatchlistEdits } from '../../widgets';

const POPULAR = bundledSymbols.slice(0, 8);

interface PopularStocksProps {
  centred?: boolean;
  onPick: () => void;
}

/** The best-known stocks, each one tap from the watchlist. */
export function PopularStocks({ centred, onPick }: PopularStocksProps): ReactElement {
  const language = useLanguage();
  const watchlist = useAtomValue(watchlistAtom);
  const { add, remove } = useWatchlistEdits();
  return (
    <Row wrap justify={centred ? 'center' : 'flex-start'} style={{ rowGap: 0 }}>
      {POPULAR.map((info) => {
        const isAdded = watchlist.includes(info.symbol);
        return (
          <Chip
            key={info.symbol}
            label={displayName(info, language)}
            icon={isAdded ? Check : Plus}
            selected={isAdded}
            testID={`popular-${info.symbol}`}
            onPress={() => {
              onPick();
              (isAdded ? remove : add)(info.symbol);
            }}
          />
        );
      })}
    </Row>
  );
}
