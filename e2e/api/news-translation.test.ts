// Each stand-in answers as its vendor documents. None of this has been run against a real service.
import { describe, expect, test } from 'vitest';
import { feedOf } from '../support/feeds';
import { allNews, startLiveNews } from '../support/live-news';

const korean = (text) => `번역 ${text}`;
const refusal = (status, body) => () => Response.json(body, { status });
const papagoError = (status, errorCode) =>
  refusal(status, { error: { errorCode, message: 'Refused' } });
const completion = (content, finish_reason = 'stop') =>
  Response.json({ choices: [{ message: { role: 'assistant', content }, finish_reason }] });

const VENDORS = {
  papago: {
    env: { TRANSLATOR: 'papago', PAPAGO_KEY_ID: 'the-id', PAPAGO_KEY: 'the-key' },
    url: 'https://papago.apigw.ntruss.com/nmt/v1/translation',
    headers: { 'x-ncp-apigw-api-key-id': 'the-id', 'x-ncp-apigw-api-key': 'the-key' },
    body: { source: 'en', target: 'ko', text: expect.any(String) },
    answer: ({ text }, translate) =>
      Response.json({ message: { result: { translatedText: translate(text) } } }),
    outages: [papagoError(429, '400'), papagoError(401, '200')],
    refusals: [papagoError(400, 'N2MT08')],
  },
  deepl: {
    env: { TRANSLATOR: 'deepl', DEEPL_KEY: 'the-key:fx' },
    url: 'https://api-free.deepl.com/v2/translate',
    headers: { authorization: 'DeepL-Auth-Key the-key:fx' },
    body: { source_lang: 'EN', target_lang: 'KO', text: expect.any(Array) },
    answer: ({ text }, translate) =>
      Response.json({ translations: text.map((each) => ({ text: translate(each) })) }),
    outages: [
      refusal(456, { message: 'Quota exceeded' }),
      refusal(429, { message: 'Too many requests' }),
    ],
    refusals: [refusal(413, { message: 'Too large' })],
  },
  openai: {
    env: {
      TRANSLATOR: 'openai',
      OPENAI_BASE_URL: 'https://model.example/v1/',
      OPENAI_MODEL: 'small',
    },
    url: 'https://model.example/v1/chat/completions',
    headers: {},
    body: { model: 'small', response_format: { type: 'json_object' }, messages: expect.any(Array) },
    answer({ messages }, translate) {
      const { title, summary } = JSON.parse(messages[1].content);
      return completion(
        JSON.stringify({ title: translate(title), summary: summary && translate(summary) }),
      );
    },
    outages: [
      refusal(429, { error: { code: 'insufficient_quota' } }),
      () => new Response('<html>', { status: 502 }),
    ],
    refusals: [
      () => completion('{"title":"번역","summary":"잘린"}', 'length'),
      () => completion('물론이죠!'),
    ],
  },
};

/** `count` stories, of which Story 0 is the newest and has no summary. */
async function startTranslating(vendor, count, reply, env = {}) {
  const stories = Array.from({ length: count }, (_, index) => ({
    title: `Story ${index}`,
    description: index === 0 ? '' : `Summary ${index}`,
    link: `https://news.example/${index}`,
    pubDate: new Date(Date.UTC(2026, 2, 9, 20 - index)).toUTCString(),
  }));
  const live = await startLiveNews(
    ({ url, body }) => {
      if (url.host === 'market.example') return feedOf(stories.toReversed());
      if (url.href === vendor.url) return reply(JSON.parse(body));
    },
    { NEWS_FEEDS: 'https://market.example/rss', ...vendor.env, ...env },
  );
  return {
    ...live,
    calls: () => live.callsTo(new URL(vendor.url).host),
    shown: async () => (await allNews(live.server)).map((item) => [item.title_ko, item.summary_ko]),
    makeDue: () =>
      live.server.sql(`UPDATE news_items SET retry_at = now(); NOTIFY seohak, 'news:'`),
  };
}

describe.each(Object.entries(VENDORS))('%s', (_, vendor) => {
  test('translates each story once, newest first, with two instances running', async () => {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const { server, calls, shown, startAnother } = await startTranslating(
      vendor,
      3,
      async (body) => {
        await released;
        return vendor.answer(body, korean);
      },
    );
    await startAnother();
    // The English is served while the translator has yet to answer.
    await expect.poll(shown).toContainEqual(['Story 1', 'Summary 1']);
    release();

    await expect.poll(shown).toEqual([
      ['번역 Story 0', ''],
      ['번역 Story 1', '번역 Summary 1'],
      ['번역 Story 2', '번역 Summary 2'],
    ]);
    expect(calls().flatMap((call) => call.body.match(/Story \d/) ?? [])).toEqual([
      'Story 0',
      'Story 1',
      'Story 2',
    ]);
    expect(calls()[0].headers).toMatchObject(vendor.headers);
    expect(JSON.parse(calls()[0].body)).toEqual(vendor.body);
    expect(server.log()).not.toContain('the-key');
  });

  test('keeps the English through errors, a spent quota and answers that are not Korean', async () => {
    const echo = (body) => vendor.answer(body, (text) => text);
    const failures = [...vendor.refusals, echo, ...vendor.outages];
    let asked = 0;
    const { server, calls, shown, makeDue } = await startTranslating(
      vendor,
      1,
      (body) => failures[asked++]?.(body) ?? vendor.answer(body, korean),
    );
    const waits = [];
    for (let attempt = 1; attempt <= failures.length; attempt++) {
      await expect.poll(calls).toHaveLength(attempt);
      expect(await allNews(server)).toMatchObject([{ title_ko: 'Story 0', translated: false }]);
      const [{ wait }] = await server.sql(
        'SELECT extract(epoch FROM retry_at - now())::int AS wait FROM news_items',
      );
      waits.push(wait);
      await makeDue();
    }
    await expect.poll(shown).toEqual([['번역 Story 0', '']]);
    expect(waits.at(-1)).toBeGreaterThan(waits[0] * 6);
  });
});

test("the day's budget goes to the newest stories", async () => {
  const { deepl } = VENDORS;
  const { server, calls, shown } = await startTranslating(
    deepl,
    4,
    (body) => deepl.answer(body, korean),
    {
      TRANSLATION_CHARACTERS_PER_DAY: '30',
    },
  );
  await expect.poll(() => server.log()).toContain('budget is spent');
  expect((await shown()).map(([title]) => title)).toEqual([
    '번역 Story 0',
    '번역 Story 1',
    'Story 2',
    'Story 3',
  ]);
  expect(calls()).toHaveLength(2);
});

test('a translator without its key names the setting', async () => {
  await expect(startLiveNews(() => undefined, { TRANSLATOR: 'deepl' })).rejects.toThrow(
    'DEEPL_KEY',
  );
});
