/** An answer in short, to compare whole: `200`, or `429 too_many_codes`. */
export async function outcomeOf(call: Promise<{ error?: { code: string }; response: Response }>) {
  const { error, response } = await call;
  return [response.status, error?.code].join(' ').trim();
}

/** How often each outcome came, for calls that race. */
export async function tally(outcomes: Promise<string>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(outcomes)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
