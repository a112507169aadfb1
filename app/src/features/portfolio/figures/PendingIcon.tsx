import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../../i18n';
import { useTheme } from '../../../ui';

export function PendingIcon(): ReactElement {
  const t = useMessages('portfolio');
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={t.pending} testID="pending-icon">
      <CloudUpload size={15} color={colors.muted} />
    </View>
  );
}
