import type { Journal, JournalPage } from '../journal';

/** A journal for tests. Replicas that share one behave as tabs, or as runs of one app. */
export class MemoryJournal implements Journal {
  /** While set, every append fails with it. */
  failure: Error | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(public pages: JournalPage[] = []) {}

  readAfter(position: number): Promise<JournalPage[]> {
    return Promise.resolve(this.pages.filter((page) => page.position > position));
  }

  append(after: number, texts: string[], mode: 'extend' | 'replace'): Promise<boolean> {
    if (this.failure) return Promise.reject(this.failure);
    if (after !== (this.pages.at(-1)?.position ?? 0)) return Promise.resolve(false);
    const added = texts.map((text, index) => ({ position: after + index + 1, text }));
    this.pages = mode === 'replace' ? added : [...this.pages, ...added];
    for (const listener of this.listeners) listener();
    return Promise.resolve(true);
  }

  watch(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
