import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n';
import {
  setAsideAtom,
  syncBlockedByStoreAtom,
  syncProgressAtom,
  userDataStatusAtom,
  useUserDataActions,
} from '../../state/user-data';
import { Notice, ProgressBar, Row, space, Stack, Text } from '../../ui';
import { SetAsideSheet } from './SetAsideSheet';

/** Under each tab's header: whatever about the user's data needs their eye. */
export function SyncNotices(): ReactElement | null {
  const t = useMessages('sync');
  const { retry } = useMessages('common');
  const { reopen } = useUserDataActions();
  const hasFailed = useAtomValue(userDataStatusAtom) === 'failed';
  const isBlocked = useAtomValue(syncBlockedByStoreAtom);
  const progress = useAtomValue(syncProgressAtom);
  const setAside = useAtomValue(setAsideAtom);
  if (!hasFailed && !isBlocked && !progress && setAside.length === 0) return null;

  return (
    <View style={styles.notices}>
      {hasFailed && (
        <Notice
          tone="danger"
          title={t.cannotOpenTitle}
          message={t.cannotOpen}
          action={{ label: retry, onPress: reopen }}
          testID="store-failed"
        />
      )}
      {isBlocked && (
        <Notice tone="danger" title={t.blockedTitle} message={t.blocked} testID="sync-blocked" />
      )}
      {progress && (
        <Progress label={t.progress[progress.direction]} share={progress.done / progress.total} />
      )}
      {setAside.length > 0 && <SetAsideNotice count={setAside.length} />}
    </View>
  );
}

function Progress({ label, share }: { label: string; share: number }): ReactElement {
  return (
    <Stack gap={space.xs}>
      <Row justify="space-between">
        <Text variant="caption">{label}</Text>
        <Text variant="caption" tone="muted">{`${String(Math.round(share * 100))}%`}</Text>
      </Row>
      <ProgressBar value={share} label={label} testID="sync-progress" />
    </Stack>
  );
}

function SetAsideNotice({ count }: { count: number }): ReactElement {
  const t = useMessages('sync');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={t.setAsideCount(String(count))}
        action={{
          label: t.review,
          onPress: () => {
            setOpen(true);
          },
        }}
        testID="set-aside-notice"
      />
      {isOpen && (
        <SetAsideSheet
          onClose={() => {
            setOpen(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.gap },
});
