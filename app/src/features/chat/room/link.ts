import { CHAT_HEARTBEAT_SECONDS } from '@seohak/contract';
import type { ChatEvent } from '../wire';

export interface SocketHandlers {
  onOpen: () => void;
  onEvent: (event: ChatEvent) => void;
  onClose: () => void;
}

/** Opens one socket and returns the function that closes it. */
export type OpenSocket = (handlers: SocketHandlers) => () => void;

const OPENING_DEADLINE_MS = 10_000;
const SILENCE_DEADLINE_MS = CHAT_HEARTBEAT_SECONDS * 2500;
const FIRST_RETRY_WINDOW_MS = 2000;
const LONGEST_RETRY_WINDOW_MS = 30_000;

/** Keeps a socket open, and replaces one that closes or falls silent. */
export class Link {
  private hangUp: (() => void) | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(
    private readonly openSocket: OpenSocket,
    private readonly handlers: SocketHandlers,
  ) {}

  open(): void {
    this.close();
    let isCurrent = true;
    const closeSocket = this.openSocket({
      onOpen: () => {
        if (!isCurrent) return;
        this.retryUnlessHeardWithin(SILENCE_DEADLINE_MS);
        this.handlers.onOpen();
      },
      onEvent: (event) => {
        if (!isCurrent) return;
        this.retryUnlessHeardWithin(SILENCE_DEADLINE_MS);
        this.handlers.onEvent(event);
      },
      onClose: () => {
        if (isCurrent) this.retry();
      },
    });
    this.hangUp = () => {
      isCurrent = false;
      closeSocket();
    };
    this.retryUnlessHeardWithin(OPENING_DEADLINE_MS);
  }

  close(): void {
    clearTimeout(this.timer);
    this.hangUp?.();
    this.hangUp = null;
  }

  /** Waits a random share of a growing window, so that a restarted server meets no stampede. */
  retry(): void {
    this.close();
    const window = Math.min(FIRST_RETRY_WINDOW_MS * 2 ** this.failures, LONGEST_RETRY_WINDOW_MS);
    this.failures += 1;
    this.timer = setTimeout(() => this.open(), Math.random() * window);
    this.handlers.onClose();
  }

  resetBackoff(): void {
    this.failures = 0;
  }

  private retryUnlessHeardWithin(deadlineMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.retry(), deadlineMs);
  }
}
