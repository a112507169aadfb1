import { answerOf } from '@seohak/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { say, signInModerator } from '../support/chat';
import { newLot } from '../support/lots';
import { operations } from '../support/operations';
import { startServer } from '../support/server';
import { signIn } from '../support/sign-in';
import { perhapsSpoiled, valuesOf } from './schema-values';

const RUNS = Number(process.env.GENERATED_REQUESTS ?? 60);
const SEED = Number(process.env.SEED ?? 1);

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

/** A user who may call every route, and the ids of a lot, a message and its author. */
async function setScene() {
  const user = await signInModerator(server);
  const message = await say(server, await signIn(server), 'hello');
  const lot = await answerOf(user.api.POST('/lots', { body: newLot() }));
  return { token: user.token, ids: [lot.id, message.id, message.author_id] };
}

function requestsFor({ parameters = [], requestBody }, ids) {
  const parts = parameters.map(({ name, schema }) => [name, valuesOf(schema, name, ids)]);
  const requiredKeys = parameters.filter((each) => each.required).map((each) => each.name);
  const body = requestBody?.content['application/json']?.schema;
  return fc
    .record({
      ...(parts.length > 0 && { values: fc.record(Object.fromEntries(parts), { requiredKeys }) }),
      ...(body && { body: valuesOf(body, '', ids) }),
    })
    .chain(perhapsSpoiled);
}

test.each(operations)(
  '$method $path never fails, and refuses in the usual shape',
  async (operation) => {
    const { token, ids } = await setScene();
    const hasInput = operation.parameters?.length || operation.requestBody;
    const requests = hasInput
      ? fc.sample(requestsFor(operation, ids), { seed: SEED, numRuns: RUNS })
      : [{}];
    for (const { values, body } of requests) {
      const texts = Object.entries(values ?? {}).map(([name, value]) => [
        name,
        (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
      ]);
      const path = texts.reduce(
        (all, [name, text]) => all.replace(`{${name}}`, encodeURIComponent(text)),
        operation.path,
      );
      const response = await fetch(`${server.url}${path}?${new URLSearchParams(texts)}`, {
        method: operation.method,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        redirect: 'manual',
      });
      const answer = await response.text();
      const exchange = `${JSON.stringify({ values, body }).slice(0, 1000)} → ${answer.slice(0, 200)}`;
      expect(response.status, exchange).toBeLessThan(500);
      if (response.status >= 400) expect(answer, exchange).toMatch(/^\{"code":"\w+","message":"/);
    }
    await fetch(`${server.url}/dev/outage`, { method: 'PUT', body: '{"failing":false}' });
    await fetch(`${server.url}/dev/prices`, { method: 'DELETE' });
    expect(server.log()).not.toContain('panicked');
  },
);
