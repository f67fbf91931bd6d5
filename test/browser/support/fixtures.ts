import { test as base, expect } from '@playwright/test';
import { extendDevApp } from '../../../dev/server/extendApp';
import { getPhoneOptions, startPreviewServer } from '../../support/preview';
import { startTestServer } from '../../support/testServer';

export const MODERATOR_EMAIL = 'moderator@example.com';

/** Chromium logs these itself for offline requests and 4xx replies, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  preview: [
    async ({}, provide) => {
      const preview = await startPreviewServer();
      await provide(preview);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ preview }, provide) => {
      const environment = {
        MODERATOR_EMAILS: MODERATOR_EMAIL,
        PASSKEY_RP_ID: 'localhost',
        PASSKEY_ORIGINS: preview.url,
      };
      const server = await startTestServer({ environment, extendApp: extendDevApp });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /**
   * Opens the app in a new browser context. `nowMs` sets the phone's clock, which then keeps running.
   * The test fails on a console error or a request to a host other than the two test servers.
   */
  async openPhone({ browser, server, preview }, provide) {
    const contexts = [];
    const problems = [];
    await provide(async ({ path = '/', nowMs = undefined, permissions = [], ...options } = {}) => {
      const phoneOptions = getPhoneOptions({
        previewUrl: preview.url,
        apiUrl: server.url,
        ...options,
      });
      const context = await browser.newContext({ ...phoneOptions, permissions });
      contexts.push(context);
      context.on('weberror', (webError) => problems.push(webError.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          problems.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        const isOwnOrigin = [options.apiUrl ?? server.url, preview.url].includes(origin);
        if (protocol.startsWith('http') && !isOwnOrigin) problems.push(`Request to ${origin}`);
      });
      if (nowMs) await context.clock.install({ time: nowMs });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.clock.offsetMs = 0;
    expect(problems).toEqual([]);
  },
});

export { expect };
