import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useMessages } from '../../../i18n';
import { Notice, Segmented, Sheet, space, Stack } from '../../../ui';
import { useErrorText } from '../useErrorText';
import { LogPanel } from './LogPanel';
import { MutesPanel } from './MutesPanel';
import { useModerate } from './requests';
import { ReviewPanel } from './ReviewPanel';

const PANELS = { review: ReviewPanel, mutes: MutesPanel, log: LogPanel };
const NAMES = ['review', 'mutes', 'log'] as const;

export function ModerationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useMessages('chat');
  const errorText = useErrorText();
  const [name, setName] = useState<keyof typeof PANELS>('review');
  const { mutate, error, isPending } = useModerate();
  const Panel = PANELS[name];
  return (
    <Sheet visible tall title={t.moderation} testID="chat-moderation" onClose={onClose}>
      <Stack style={styles.top}>
        <Segmented
          label={t.moderation}
          options={NAMES.map((value) => ({ value, label: t.panels[value] }))}
          value={name}
          onChange={setName}
        />
        {error && <Notice tone="danger" message={errorText(error)} />}
      </Stack>
      <ScrollView key={name} tabIndex={0} contentContainerStyle={styles.content}>
        <Panel decide={mutate} isBusy={isPending} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: 20 },
  content: { gap: space.md, paddingHorizontal: 20, paddingVertical: space.md },
});
