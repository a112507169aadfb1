import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { Button, Card, ProgressBar, Screen, Text } from '../../../ui';
import type { Stage } from './steps';
import type { Progress } from './useImportFlow';

/** Where each stage starts and ends on the bar. */
const SPANS: Record<Stage, [number, number]> = {
  opening: [0.05, 0.2],
  reading: [0.2, 0.5],
  checking: [0.5, 0.9],
  saving: [0.9, 1],
};

export function ProgressStep({
  progress,
  onCancel,
}: {
  progress: Progress;
  onCancel: () => void;
}): ReactElement {
  const t = useMessages('importing');
  const { cancel } = useMessages('common');
  const { stage, fraction } = progress;
  const [start, end] = SPANS[stage];
  return (
    <Screen
      title={t.title}
      footer={
        stage !== 'saving' && <Button variant="secondary" label={cancel} onPress={onCancel} />
      }
    >
      <Card title={t.stages[stage]}>
        <ProgressBar
          value={start + (end - start) * fraction}
          label={t.stages[stage]}
          testID="import-progress"
        />
        <Text variant="caption" tone="muted">
          {t.staysOnDevice}
        </Text>
      </Card>
    </Screen>
  );
}
