import {
  type Decimal,
  parseTypedNumber,
  planSale,
  QUANTITY_PLACES,
  round,
  toPlain,
  ZERO,
} from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { formatPrice, formatQuantity, useMessages } from '../../../i18n';
import { priceAtom } from '../../../state/ledger';
import { useLiveQuotes } from '../../../state/market';
import { Card, Chip, Notice, Row, Stack, Text, TextField } from '../../../ui';
import { saleContextAtom } from './atoms';
import { SaleResult } from './SaleResult';

interface SaleFormProps {
  symbol: string;
  accountId: string;
  held: Decimal;
  initialQuantity?: string;
  /** The fields that choose the holding. */
  children: ReactNode;
}

function positive(text: string): Decimal | null {
  const value = parseTypedNumber(text);
  return value !== null && value > ZERO ? value : null;
}

/** A calculator: its figures follow each keystroke, and nothing is saved. */
export function SaleForm({
  symbol,
  accountId,
  held,
  initialQuantity,
  children,
}: SaleFormProps): ReactElement {
  const t = useMessages('tax');
  const context = useAtomValue(saleContextAtom);
  const quoted = useAtomValue(priceAtom(symbol))?.price ?? null;
  useLiveQuotes([symbol]);
  const [quantityText, setQuantityText] = useState(
    initialQuantity ?? toPlain(held, QUANTITY_PLACES),
  );
  const [priceText, setPriceText] = useState('');

  const price = priceText === '' ? quoted : positive(priceText);
  const quantity = positive(quantityText);
  const isTooMany = quantity !== null && quantity > round(held, QUANTITY_PLACES);
  const plan = useMemo(() => {
    if (!context || price === null) return null;
    const { preview, withinAllowance, bestLoss } = planSale(context, { symbol, accountId, price });
    return { preview, fitting: withinAllowance(), saving: bestLoss()?.quantity ?? null };
  }, [context, symbol, accountId, price]);

  const shortcut = (
    count: Decimal | null | undefined,
    label: (count: string) => string,
    testID: string,
  ): ReactNode =>
    count != null &&
    count > ZERO && (
      <Chip
        label={label(formatQuantity(count))}
        testID={testID}
        onPress={() => setQuantityText(toPlain(count, QUANTITY_PLACES))}
      />
    );
  const quantityError = quantity === null && quantityText !== '' ? t.badQuantity : undefined;
  const priceError = priceText === '' ? t.noPrice : t.badQuantity;

  return (
    <>
      <Card>
        {children}
        <Row align="flex-start">
          <Stack grow>
            <TextField
              label={t.quantity}
              inputMode="decimal"
              returnKeyType="done"
              maxLength={20}
              hint={t.held(formatQuantity(held))}
              error={isTooMany ? t.moreThanHeld : quantityError}
              testID="what-if-quantity"
              value={quantityText}
              onChangeText={setQuantityText}
            />
          </Stack>
          <Stack grow>
            <TextField
              label={t.price}
              inputMode="decimal"
              returnKeyType="done"
              maxLength={20}
              placeholder={quoted === null ? undefined : formatPrice(quoted)}
              hint={t.currentPrice}
              error={price === null ? priceError : undefined}
              testID="what-if-price"
              value={priceText}
              onChangeText={setPriceText}
            />
          </Stack>
        </Row>
        <Row wrap gap={6} style={{ rowGap: 0 }}>
          {shortcut(held, () => t.allShares, 'what-if-all')}
          {shortcut(plan?.fitting, t.fitsAllowance, 'what-if-allowance')}
          {shortcut(plan?.saving, t.savesMost, 'what-if-saving')}
        </Row>
        {plan?.fitting === ZERO && plan.saving === null && (
          <Text variant="caption" tone="muted">
            {t.noneFit}
          </Text>
        )}
      </Card>
      {!context && <Notice tone="warning" message={t.noRate} />}
      {context && plan && !isTooMany && (
        <SaleResult sale={plan.preview(quantity ?? ZERO)} context={context} />
      )}
    </>
  );
}
