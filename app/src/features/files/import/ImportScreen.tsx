import { useIsFocused } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { useMessages } from '../../../i18n';
import { useFileDrop } from '../../../platform/files';
import { useDiscardGuard } from '../../../ui';
import { UserDataGate } from '../../../widgets';
import { handedFileAtom } from '../handed-file';
import { BackupStep } from './BackupStep';
import { DoneStep } from './DoneStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { QuestionsStep } from './QuestionsStep';
import { RatesStep } from './RatesStep';
import { SpellingStep } from './SpellingStep';
import { StartStep } from './StartStep';
import { holdsInput } from './steps';
import { useImportFlow } from './useImportFlow';

function Steps(): ReactElement {
  const flow = useImportFlow();
  const { step, progress, open } = flow;
  // Kept here, so that text which turns out unreadable is still there to correct.
  const [pasted, setPasted] = useState('');
  const isIdle = !progress && (step.name === 'start' || step.name === 'done');
  // Another Import screen can lie further down the stack.
  const isFocused = useIsFocused();
  const drop = useFileDrop(isFocused && isIdle ? open : null);
  useDiscardGuard(holdsInput(step) || (step.name === 'start' && pasted !== ''));

  const [handed, setHanded] = useAtom(handedFileAtom);
  useEffect(() => {
    if (!handed || !isFocused) return;
    setHanded(null);
    open(handed);
  }, [handed, isFocused, setHanded, open]);

  const isDone = step.name === 'done';
  useEffect(() => {
    if (isDone) setPasted('');
  }, [isDone]);

  if (progress) return <ProgressStep progress={progress} onCancel={() => flow.show(step)} />;
  switch (step.name) {
    case 'start':
      return (
        <StartStep {...step} flow={flow} drop={drop} pasted={pasted} onPastedChange={setPasted} />
      );
    case 'mapping':
      return <MappingStep {...step} flow={flow} />;
    case 'spelling':
      return <SpellingStep {...step} flow={flow} />;
    case 'questions':
      return <QuestionsStep {...step} flow={flow} />;
    case 'preview':
      return <PreviewStep {...step} flow={flow} />;
    case 'rates':
      return <RatesStep {...step} flow={flow} />;
    case 'backup':
      return <BackupStep {...step} flow={flow} />;
    case 'done':
      return <DoneStep {...step} flow={flow} />;
  }
}

export function ImportScreen(): ReactElement {
  return (
    <UserDataGate title={useMessages('importing').title}>
      <Steps />
    </UserDataGate>
  );
}
