import type { ChatEvent, ChatMessage, ChatPage } from '../wire';
import { applyEvent, type History, isBefore, keepNewest } from './history';
import { Link, type OpenSocket } from './link';

export interface RoomTransport {
  openSocket: OpenSocket;
  /** The messages before the one with this id, newest first. */
  fetchPage: (before?: string) => Promise<ChatPage>;
}

export interface RoomState {
  /** Null until the first page arrives. */
  history: History | null;
  connection: 'connecting' | 'live' | 'reconnecting';
  older: 'idle' | 'loading' | 'failed';
}

const KEPT_WHILE_FOLLOWING = 500;
const MOST_BACKFILL_PAGES = 20;

/**
 * The live room. A socket misses whatever happens while it is closed, hides included, so each time
 * one opens the history is fetched anew and replaced. Events that arrive during a fetch are
 * applied again to its result.
 */
export class Room {
  private state: RoomState = { history: null, connection: 'connecting', older: 'idle' };
  private readonly subscribers = new Set<() => void>();
  private readonly link: Link;
  /** The events since the running fetch began. A fetch whose array is no longer here is void. */
  private eventsDuringFetch: ChatEvent[] | null = null;
  private readonly hiddenIds = new Set<string>();
  private isFollowing = true;

  constructor(private readonly transport: RoomTransport) {
    this.link = new Link(transport.openSocket, {
      onOpen: () => void this.catchUp(),
      onEvent: (event) => this.apply(event),
      onClose: () => this.lose(),
    });
  }

  readonly getState = (): RoomState => this.state;

  readonly subscribe = (subscriber: () => void): (() => void) => {
    this.subscribers.add(subscriber);
    return () => this.subscribers.delete(subscriber);
  };

  readonly enter = (): void => {
    this.link.resetBackoff();
    this.link.open();
  };

  leave(): void {
    this.link.close();
    this.eventsDuringFetch = null;
    this.update({ connection: 'connecting', older: 'idle' });
  }

  /** Whether the reader is at the newest message, and so has no place further up to lose. */
  setFollowing(isFollowing: boolean): void {
    this.isFollowing = isFollowing;
  }

  /** Shows the user's own message as soon as the server has taken it. */
  addSent(message: ChatMessage): void {
    if (!this.hiddenIds.has(message.id)) this.apply({ event: 'new_message', payload: message });
  }

  async loadOlder(): Promise<void> {
    const { history } = this.state;
    if (!history?.hasOlder || this.eventsDuringFetch) return;
    this.update({ older: 'loading' });
    const outcome = await this.replaceHistory(() => this.extend(history));
    if (outcome !== 'void') this.update({ older: outcome === 'failed' ? 'failed' : 'idle' });
  }

  private async catchUp(): Promise<void> {
    this.update({ older: 'idle' });
    const outcome = await this.replaceHistory(() => this.fetchAnew());
    if (outcome === 'failed') this.link.retry();
    if (outcome !== 'done') return;
    this.link.resetBackoff();
    this.update({ connection: 'live' });
  }

  private lose(): void {
    this.eventsDuringFetch = null;
    this.update({ connection: 'reconnecting', older: 'idle' });
    // Where no socket can be had, the room can still be read.
    if (!this.state.history) void this.replaceHistory(() => this.fetchAnew());
  }

  private async fetchAnew(): Promise<History> {
    const reachBackTo = this.isFollowing ? undefined : this.state.history?.messages[0];
    let history: History = { messages: [], hasOlder: true };
    for (let page = 0; page < MOST_BACKFILL_PAGES && history.hasOlder; page += 1) {
      history = await this.extend(history);
      const [oldest] = history.messages;
      if (!reachBackTo || !oldest || !isBefore(reachBackTo, oldest)) break;
    }
    return history;
  }

  private async extend({ messages }: History): Promise<History> {
    const page = await this.transport.fetchPage(messages[0]?.id);
    return { messages: [...[...page.items].reverse(), ...messages], hasOlder: page.has_older };
  }

  private async replaceHistory(fetch: () => Promise<History>): Promise<'done' | 'failed' | 'void'> {
    const events: ChatEvent[] = [];
    this.eventsDuringFetch = events;
    const fetched = await fetch().catch(() => null);
    if (this.eventsDuringFetch !== events) return 'void';
    this.eventsDuringFetch = null;
    if (!fetched) return 'failed';
    this.update({ history: events.reduce(applyEvent, fetched) });
    return 'done';
  }

  private apply(event: ChatEvent): void {
    if (event.event === 'hide_message') this.hiddenIds.add(event.payload.id);
    this.eventsDuringFetch?.push(event);
    const { history } = this.state;
    if (!history) return;
    const next = applyEvent(history, event);
    if (next === history) return;
    this.update({ history: this.isFollowing ? keepNewest(next, KEPT_WHILE_FOLLOWING) : next });
  }

  private update(change: Partial<RoomState>): void {
    this.state = { ...this.state, ...change };
    this.subscribers.forEach((subscriber) => subscriber());
  }
}
