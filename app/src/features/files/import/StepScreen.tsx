import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useMessages } from '../../../i18n';
import { IconButton, Screen, space, Stack, Text, useConfirm } from '../../../ui';
import { holdsInput } from './steps';
import type { ImportFlow } from './useImportFlow';

interface StepScreenProps {
  flow: ImportFlow;
  /** A small line above the heading. */
  overline?: string;
  heading: string;
  lead?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every step between choosing a file and saving it. */
export function StepScreen({
  flow,
  overline,
  heading,
  lead,
  footer,
  children,
}: StepScreenProps): ReactElement {
  const t = useMessages('importing');
  const common = useMessages('common');
  const confirm = useConfirm();

  async function leave(): Promise<void> {
    const question = {
      title: common.discardTitle,
      message: common.discardMessage,
      confirmLabel: t.startOver,
      destructive: true,
    };
    if (!holdsInput(flow.step) || (await confirm(question))) flow.show({ name: 'start' });
  }

  const startOver = (
    <IconButton
      icon={X}
      label={t.startOver}
      testID="import-start-over"
      onPress={() => void leave()}
    />
  );
  return (
    <Screen title={t.title} testID={`import-${flow.step.name}`} actions={startOver} footer={footer}>
      <Stack gap={space.xs} style={{ paddingHorizontal: space.xs, paddingVertical: space.sm }}>
        {overline !== undefined && (
          <Text variant="label" tone="muted">
            {overline}
          </Text>
        )}
        <Text variant="title" role="heading" aria-level={2} testID="import-heading">
          {heading}
        </Text>
        {lead !== undefined && <Text tone="muted">{lead}</Text>}
      </Stack>
      {children}
    </Screen>
  );
}
