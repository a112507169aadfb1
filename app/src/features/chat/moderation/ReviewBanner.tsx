import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../../i18n';
import { ListRow, makeStyles, radius, space } from '../../../ui';
import { useReviewQueue } from './requests';

export function ReviewBanner({ onPress }: { onPress: () => void }): ReactElement | null {
  const t = useMessages('chat');
  const styles = useStyles();
  const total = useReviewQueue().data?.total ?? 0;
  if (total === 0) return null;
  return (
    <View style={styles.banner}>
      <ListRow icon={Flag} tone="warning" title={t.awaitingReview(total)} onPress={onPress} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
