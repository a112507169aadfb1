import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon?: LucideIcon;
  destructive?: boolean;
  onPress: () => void;
  testID?: string;
}

interface ActionMenuProps {
  visible: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
  testID?: string;
}

export function ActionMenu({ actions, ...sheet }: ActionMenuProps): ReactElement {
  return (
    <Sheet {...sheet}>
      {actions.map(({ label, icon, destructive, onPress, testID }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          tone={destructive ? 'danger' : 'ink'}
          trailing={null}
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
