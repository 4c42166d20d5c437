import { join } from 'node:path';
import serveFiles from '@fastify/static';
import { expect, test as base } from '@playwright/test';
import Fastify from 'fastify';
import { startDueWork } from '../../apps/server/src/due-work.ts';
import { openWorld, type World } from '../support/world.ts';
import { BrowserPhone } from './browser-phone.ts';
import { PREVIEW_DIR } from './export-preview.ts';
import { LOOK } from './look.ts';

interface Fixtures {
  previewUrl: string;
  world: World;
  /** Gives one more phone, with storage of its own, open at Welcome. */
  newPhone: () => Promise<BrowserPhone>;
}

/** Playwright's `test`, with the exported preview and a fresh real server behind it. */
export const test = base.extend<Fixtures>({
  previewUrl: async ({}, provide) => {
    const files = Fastify({ forceCloseConnections: true });
    await files.register(serveFiles, { root: join(PREVIEW_DIR, 'dist') });
    files.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
    await provide(await files.listen({ host: '127.0.0.1', port: 0 }));
    await files.close();
  },

  world: async ({ previewUrl }, provide) => {
    const world = await openWorld({ previewUrl });
    const stopDueWork = startDueWork(world.services);
    await provide(world);
    await stopDueWork();
    await world.close();
  },

  newPhone: async ({ browser, previewUrl, world }, provide) => {
    const contexts = [];
    const crashes = [];
    await provide(async () => {
      const context = await browser.newContext({
        baseURL: previewUrl,
        viewport: LOOK.viewport,
        deviceScaleFactor: base.info().project.name === 'tour' ? 2 : 1,
        locale: LOOK.language,
        colorScheme: LOOK.scheme,
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      contexts.push(context);
      await context.addInitScript((url) => localStorage.setItem('preview/api-url', url), world.url);
      const page = await context.newPage();
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: LOOK.insets });
      page.on('dialog', (dialog) => dialog.accept());
      page.on('pageerror', (error) => crashes.push(error.stack));
      await page.goto('/');
      return new BrowserPhone(page, world.url);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
