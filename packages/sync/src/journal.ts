export interface JournalPage {
  position: number;
  text: string;
}

/**
 * All that a platform supplies for storage: a numbered list of texts that grows at its end.
 * Several tabs may hold the same journal.
 */
export interface Journal {
  /** The pages past `position`, in order. The first page ever written has position 1. */
  readAfter(position: number): Promise<JournalPage[]>;
  /**
   * In one durable transaction, stores `texts` at the positions that follow `after`, and with
   * `replace` removes all earlier pages. Stores nothing and gives false if `after` is not the end.
   */
  append(after: number, texts: string[], mode: 'extend' | 'replace'): Promise<boolean>;
  /** Reports appends made by another tab, until the returned function is called. */
  watch(listener: () => void): () => void;
}
