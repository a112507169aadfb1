import { expect } from '@playwright/test';
import type { TestServer } from './server';

interface Pin {
  /** Null leaves the symbol without a quote. */
  price: string | null;
  prev_close?: string;
  ext_price?: string;
  ext_session?: 'PRE' | 'POST';
}

async function put(server: TestServer, path: string, body: unknown) {
  const headers = { 'content-type': 'application/json' };
  const init = { method: 'PUT', headers, body: JSON.stringify(body) };
  const response = await fetch(server.url + path, init);
  expect(response.ok, await response.text()).toBe(true);
}

/** Fixes sample prices by symbol. USD/KRW is `KRW=X`. */
export function pinPrices(server: TestServer, pins: Record<string, Pin>) {
  const prices = Object.entries(pins).map(([symbol, pin]) => ({ symbol, ...pin }));
  return put(server, '/dev/prices', { prices });
}

/** Makes the sample provider refuse every request, or answer again. */
export function setOutage(server: TestServer, failing: boolean) {
  return put(server, '/dev/outage', { failing });
}
