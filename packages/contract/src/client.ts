import createOpenApiClient, { type Client } from 'openapi-fetch';
import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

/** The server answered, and refused. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** The whole answer, since some codes add fields of their own. */
    readonly body: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** No answer came from our server: no network, a time-out, or a page from something in between. */
export class UnreachableError extends Error {}

export interface ClientOptions {
  baseUrl: string;
  /** The sign-in token, read for each request. */
  token?: () => string | null | undefined;
  fetch?: (request: Request) => Promise<Response>;
}

/** Well past the server's own deadline, so that its 503 arrives first. */
const TIMEOUT_MS = 30_000;

function isErrorBody(body: unknown): body is Schemas['ErrorBody'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function createClient({ baseUrl, token, fetch: send }: ClientOptions): ApiClient {
  async function sendInTime(request: Request): Promise<Response> {
    const bearer = token?.();
    if (bearer) request.headers.set('authorization', `Bearer ${bearer}`);
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    request.signal.addEventListener('abort', () => abort.abort());
    try {
      const response = await (send ?? fetch)(new Request(request, { signal: abort.signal }));
      // The body is read here, since it can stall after the headers have come.
      const { status, headers } = response;
      return new Response((await response.text()) || null, { status, headers });
    } finally {
      clearTimeout(timer);
    }
  }
  return createOpenApiClient<paths>({ baseUrl, fetch: sendInTime });
}

/** A call's answer. Throws `ApiError` or `UnreachableError`: `await answerOf(api.GET('/news'))`. */
export async function answerOf<T>(
  call: Promise<{ data?: T; error?: unknown; response: Response }>,
): Promise<T> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new UnreachableError('The server did not answer', { cause });
  });
  if (response.ok) return data as T;
  if (isErrorBody(error)) throw new ApiError(response.status, error.code, error.message, error);
  throw new UnreachableError(`Something else answered ${response.status}`);
}
