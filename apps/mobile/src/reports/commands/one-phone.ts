import type { Signature } from '@tutanak/domain';
import { guestIdEntry } from '../guest-id.ts';
import { withHandover, withHolder, withSignature } from '../handover.ts';
import type { CommandContext } from './context.ts';

export function handOver({ reports }: CommandContext, id: string): void {
  reports.edit(id, (document) => withHolder(withHandover(document), 'B'));
}

export function takeBack({ reports }: CommandContext, id: string): void {
  reports.edit(id, (document) => withHolder(document, 'A'));
}

export function signReport({ reports }: CommandContext, id: string, signature: Signature): void {
  reports.edit(id, (document) => withSignature(document, signature, new Date()));
}

/** Forgets what driver B entered on this phone but the two never signed. */
export async function discardHandover(
  { device, reports }: CommandContext,
  id: string,
): Promise<void> {
  if (!reports.get(id)?.handover) return;
  reports.edit(id, (document) => ({ ...document, handover: null }));
  await device.keychain.remove(guestIdEntry(id));
}
