import { FileError } from '@seohak/importers';
import { useEffect, useRef, useState } from 'react';
import { useLanguage } from '../../../i18n';
import type { ChosenFile } from '../../../platform/file-types';
import { useUserDataActions } from '../../../state/user-data';
import { nextFrame } from '../next-frame';
import { advance, type Job, openJob, type Stage, type Step, type Tools } from './steps';

/** The longest that the work holds the screen, where it can be interrupted at all. */
const SLICE_MS = 120;

export interface Progress {
  stage: Stage;
  fraction: number;
}

export interface ImportFlow {
  step: Step;
  /** Set while work runs. The step stays, and is what a cancel returns to. */
  progress: Progress | null;
  open: (source: ChosenFile | string) => void;
  /** Goes on with what the user has just said. */
  resume: (job: Job) => void;
  /** Runs a save, which resolves to the next step, or to null if it failed. */
  commit: (save: () => Promise<Step | null>) => void;
  show: (step: Step) => void;
}

export function useImportFlow(): ImportFlow {
  const language = useLanguage();
  const { newId, nextSequence } = useUserDataActions();
  const [step, setStep] = useState<Step>({ name: 'start' });
  const [progress, setProgress] = useState<Progress | null>(null);
  const latest = useRef<object | null>(null);
  useEffect(() => () => void (latest.current = null), []);

  function show(next: Step): void {
    latest.current = null;
    setStep(next);
    setProgress(null);
  }

  function run(first: Stage, work: (tools: Tools) => Promise<Step | null>): void {
    const self = {};
    latest.current = self;
    let paintedAt = 0;
    const report: Tools['report'] = async (stage, fraction) => {
      if (latest.current !== self) throw new Error('The import was cancelled');
      if (Date.now() - paintedAt < SLICE_MS) return;
      setProgress({ stage, fraction });
      await nextFrame();
      paintedAt = Date.now();
    };
    void report(first, 0)
      .then(() => work({ language, newId, nextSequence, report }))
      .catch((error: unknown): Step => ({
        name: 'start',
        fault: error instanceof FileError ? error.fault : 'unreadable',
      }))
      .then((next) => latest.current === self && show(next ?? step));
  }

  return {
    step,
    progress,
    open: (source) => run('opening', async (tools) => advance(await openJob(source, tools), tools)),
    resume: (job) => run(job.statement ? 'checking' : 'reading', (tools) => advance(job, tools)),
    commit: (save) => run('saving', save),
    show,
  };
}
