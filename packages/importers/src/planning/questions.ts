import type { Decimal } from '@seohak/ledger';
import type { Ratio, SecurityName } from '../reading/activity';
import type { AccountChoice } from './accounts';

interface About {
  /** Stays the same when the plan is made again. */
  key: string;
}

interface AboutShares extends About {
  symbol: string;
  date: string;
  quantity: Decimal;
}

export type Question =
  | (About & { kind: 'security'; security: SecurityName })
  /** The file starts with shares already held. */
  | (AboutShares & { kind: 'opening' })
  | (AboutShares & { kind: 'shares-in' })
  | (AboutShares & { kind: 'shares-out' })
  | (About & { kind: 'ratio'; symbol: string; date: string })
  /** Lots older than a known split may already be counted in the shares that it made. */
  | (About & { kind: 'restated'; symbol: string; date: string; ratio: Ratio });

/** An empty answer leaves the rows in question out. */
export interface Answer {
  symbol?: string;
  /** The average cost of a share, and the rate paid for it. */
  cost?: { price: Decimal; rate: Decimal | null };
  /** The user's other account. */
  account?: AccountChoice;
  ratio?: Ratio;
  restated?: boolean;
}

export type AnswerSource = (question: Question) => Answer | undefined;

/** Puts questions to a source of answers, and keeps those that it leaves open. */
export class Interview {
  private readonly unanswered = new Map<string, Question>();

  constructor(private readonly source: AnswerSource) {}

  ask(question: Question): Answer {
    const answer = this.source(question);
    if (!answer) this.unanswered.set(question.key, question);
    return answer ?? {};
  }

  get open(): Question[] {
    return [...this.unanswered.values()];
  }
}
