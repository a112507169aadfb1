import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../lists/ListRow';
import { useTheme } from '../theme';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon?: LucideIcon;
  destructive?: boolean;
  /** In a menu of choices, the one in force. */
  chosen?: boolean;
  onPress: () => void;
  testID?: string;
}

interface ActionMenuProps {
  visible: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
  testID?: string;
  /** What the actions are about, above them. */
  children?: ReactNode;
}

export function ActionMenu({ actions, children, ...sheet }: ActionMenuProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Sheet {...sheet}>
      {children}
      {actions.map(({ label, icon, destructive, chosen, onPress, testID }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          tone={destructive ? 'danger' : 'ink'}
          trailing={chosen ? <Check size={18} color={colors.ink} /> : null}
          testID={testID}
          onPress={() => {
            sheet.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
