import {
  answerOf,
  type ApiClient,
  ApiError,
  type Change,
  type Pulled,
  type Pushed,
} from '@seohak/contract';

/** The server, for one account. */
export interface Transport {
  pull(checkpoint: string | null, since: number): Promise<Pulled>;
  push(checkpoint: string | null, changes: Change[]): Promise<Pushed>;
}

export const httpTransport = (api: ApiClient): Transport => ({
  pull: (checkpoint, since) =>
    answerOf(
      api.GET('/sync', { params: { query: { since, checkpoint: checkpoint ?? undefined } } }),
    ),
  push: (checkpoint, changes) => answerOf(api.POST('/sync', { body: { checkpoint, changes } })),
});

/** The server does not know the checkpoint: its database has gone back to an earlier state. */
export const isHistoryChanged = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'history_changed';
