type Answer = (request: Request) => unknown;

const answers = new Map<string, Answer>();

beforeEach(() => {
  answers.clear();
});

/**
 * Gives the JSON body, or the `Response`, for a route such as `GET /news` until the test ends.
 * Any other request fails as it would offline.
 */
export function serve(route: string, answer: Answer | object): void {
  answers.set(route, typeof answer === 'function' ? (answer as Answer) : () => answer);
}

export async function answerRequest(input: RequestInfo | URL): Promise<Response> {
  const request = new Request(input);
  const answer = answers.get(`${request.method} ${new URL(request.url).pathname}`);
  if (!answer) throw new TypeError('Network request failed');
  const body = await answer(request);
  return body instanceof Response ? body : new Response(JSON.stringify(body));
}
