import { type Answer, keyOf, type Question, type SecurityName } from '@seohak/importers';
import type { ReportOptions } from './options';

function aboutSecurity(
  { isin, symbol, name }: SecurityName,
  options: ReportOptions,
): Answer | undefined {
  return [isin, symbol, name].map((text) => options.symbol?.get(keyOf(text))).find(Boolean);
}

function given(question: Question, options: ReportOptions): Answer | undefined {
  if (question.kind === 'security') return aboutSecurity(question.security, options);
  const key = keyOf(question.symbol);
  switch (question.kind) {
    case 'opening':
      return options.opening?.get(key);
    case 'shares-in':
      return options.transfer?.get(key) ?? options.opening?.get(key);
    case 'shares-out':
      return options.transfer?.get(key);
    case 'ratio':
      return options.split?.get(key);
    case 'restated':
      return options.restated?.get(key);
  }
}

export function answerFrom(options: ReportOptions, question: Question): Answer | undefined {
  // Leaving this one open would not leave rows out: it would count them wrongly.
  const canLeaveOut = options.leaveOut && question.kind !== 'restated';
  return given(question, options) ?? (canLeaveOut ? {} : undefined);
}
