import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import {
  changeColorsAtom,
  currencyAtom,
  hideAmountsAtom,
  languageChoiceAtom,
  type StoredAtom,
  themeChoiceAtom,
} from '../../state/preferences';
import { Card, Segmented, Stack, SwitchRow, Text } from '../../ui';

export function DisplayCard(): ReactElement {
  const t = useMessages('settings');
  const { currencies } = useMessages('common');
  const [hideAmounts, setHideAmounts] = useAtom(hideAmountsAtom);
  return (
    <Card title={t.display}>
      <Choice label={t.defaultCurrency} atom={currencyAtom} names={currencies} />
      <Choice label={t.language} atom={languageChoiceAtom} names={t.languages} />
      <Choice label={t.theme} atom={themeChoiceAtom} names={t.themes} />
      <Choice label={t.changeColors} atom={changeColorsAtom} names={t.changeColorChoices} />
      <SwitchRow
        label={t.hideAmounts}
        detail={t.hideAmountsHint}
        value={hideAmounts}
        onChange={setHideAmounts}
      />
    </Card>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  atom: StoredAtom<Value>;
  names: Record<Value, string>;
}

function Choice<Value extends string>({ label, atom, names }: ChoiceProps<Value>): ReactElement {
  const [chosen, choose] = useAtom(atom);
  const options = (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
  return (
    <Stack gap={0}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Segmented<Value> label={label} options={options} value={chosen} onChange={choose} />
    </Stack>
  );
}
