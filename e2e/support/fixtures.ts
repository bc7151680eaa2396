import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { openWebBuild } from '@reelbout/server/platform/webApp';
import { PHONE } from '../../dev/chromium';
import { DEV_APP_FOLDER } from '../../dev/expo';
import { startStack, type Stack, type StackOptions } from '../../dev/stack';

interface Fixtures {
  /** Set with `test.use({ stackOptions })`. */
  stackOptions: StackOptions;
  /** The real server with a database of its own, for this test alone. */
  stack: Stack;
  /** Opens another device, which shares nothing with `page`. */
  newDevice: () => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  stackOptions: [{}, { option: true }],
  async stack({ stackOptions }, provide) {
    const webApp = await openWebBuild(path.join(DEV_APP_FOLDER, 'dist'));
    const stack = await startStack({ ...stackOptions, services: { webApp, ...stackOptions.services } });
    await provide(stack);
    stack.server.http.closeAllConnections();
    await stack.stop();
  },
  baseURL: ({ stack }, provide) => provide(stack.url),
  async context({ context }, provide) {
    const errors = [];
    context.on('weberror', (event) => errors.push(event.error()));
    await provide(context);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
  async newDevice({ browser, baseURL }, provide) {
    const pages = [];
    await provide(async () => {
      pages.push(await browser.newPage({ ...PHONE, baseURL }));
      return pages.at(-1);
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };
