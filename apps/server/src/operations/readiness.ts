import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { instantAfter, SECOND } from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import { setMark } from '../db/marks.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

// Anyone can call it, so it must not cost a write each time.
const GOOD_FOR = SECOND;

export async function healthRoutes(
  app: FastifyInstance,
  { db, settings, now }: Services,
): Promise<void> {
  let goodUntil = '';

  app.get('/health', { logLevel: 'warn' }, () => ({ status: 'ok' }));

  // It answers 503 unless the server can write to its database and to its folder.
  app.get('/ready', { logLevel: 'warn' }, () => {
    const at = now().toISOString();
    if (at < goodUntil) return { status: 'ok' };
    try {
      setMark(db, 'checked_ready', at);
      const probe = join(settings.dataDir, 'ready');
      writeFileSync(probe, at);
      rmSync(probe);
    } catch (cause) {
      throw new Refusal('busy', { cause });
    }
    goodUntil = instantAfter(at, GOOD_FOR);
    return { status: 'ok' };
  });
}
