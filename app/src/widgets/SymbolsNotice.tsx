import type { ReactElement } from 'react';
import { useMessages } from '../i18n';
import { useAppNavigation } from '../navigation';
import { Notice } from '../ui';

const MOST_NAMED = 3;

interface SymbolsNoticeProps {
  symbols: readonly string[];
  /** Takes the symbols as "A, B, C and 2 more". */
  message: (symbols: string) => string;
  tone?: 'info' | 'warning' | 'danger';
  /** The user can put it right in the holding. */
  isFixable?: boolean;
  testID?: string;
}

/** What is amiss with some holdings; nothing where there are none. */
export function SymbolsNotice({
  symbols,
  message,
  isFixable,
  ...notice
}: SymbolsNoticeProps): ReactElement | null {
  const t = useMessages('portfolio');
  const navigation = useAppNavigation();
  const [symbol] = symbols;
  if (symbol === undefined) return null;
  const named = symbols.slice(0, MOST_NAMED).join(', ');
  const unnamed = symbols.length - MOST_NAMED;
  const review = {
    label: t.review,
    onPress: () => navigation.navigate('HoldingDetail', { symbol }),
  };
  return (
    <Notice
      {...notice}
      message={message(unnamed > 0 ? t.andMore(named, unnamed) : named)}
      action={isFixable ? review : undefined}
    />
  );
}
