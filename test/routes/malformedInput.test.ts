import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/serverFixture';
import { callRoute, createResources, createRouteCollector, createSampleInput } from './routeTable';

const { routes, extendApp } = createRouteCollector();
const server = await setUpTestServer({ extendApp });

const ODD_VALUES = [
  ...['', '\0', 'a\0b', '👶🏽', '\ud800', '../..', "'; --", 'x'.repeat(5000)],
  ...['9999-12-31', '9999-12-31T23:59:59Z', '0000-01-01T00:00:00Z', '2026-02-30'],
  ...[null, true, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, [], {}],
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 7, numRuns: 3 }),
];

/** Yields a copy of `value` for each odd value at each nested position. */
function* mutateFields(value) {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) {
    for (const replacement of [...ODD_VALUES, ...mutateFields(child)]) {
      yield Object.assign(structuredClone(value), { [key]: replacement });
    }
  }
}

function* mutateInput(route, input) {
  for (const part of ['params', 'query', 'body']) {
    for (const mutated of mutateFields(input[part])) yield { ...input, [part]: mutated };
  }
  if (route.method !== 'GET') {
    for (const body of [null, 'text', [], {}, { text: 'x'.repeat(70_000) }])
      yield { ...input, body };
  }
  yield input;
}

it.each(routes)('$name answers odd input without a server error', async (route) => {
  const resources = await createResources(server, await server.createFamily());
  const failures = [];
  for (const input of mutateInput(route, createSampleInput(route, resources))) {
    // Limits would otherwise answer before the handler sees the input.
    await server.context.pool.query('delete from rate_limits; delete from quota_uses');
    const { status, body } = await callRoute(resources.owner.api, route, input);
    const isHtmlPage = route.url.startsWith('/card/');
    const isClearError = status < 500 && (isHtmlPage || Boolean(body.code && body.message));
    if (status >= 400 && !isClearError)
      failures.push(`${status} for ${JSON.stringify(input).slice(0, 300)}`);
  }
  expect(failures).toEqual([]);
});
