import type { Instant, PartySection, Scene } from '@tutanak/domain';
import type { Draft } from '../document.ts';
import { withPartyEdit } from '../edits.ts';
import { newDraft } from '../new-draft.ts';
import type { CommandContext } from './context.ts';

interface NewReport {
  id: string;
  driver: Draft['driver'] | null;
  scene: Scene;
  suggestedTime?: Instant | null;
  section: Partial<PartySection>;
}

export function startReport(
  context: CommandContext,
  { id, driver, scene, suggestedTime = null, section }: NewReport,
): void {
  const { reports } = context;
  if (reports.get(id)) return;
  reports.create(id, {
    kind: 'none',
    draft: { ...newDraft(context, driver, scene), suggestedTime },
  });
  reports.edit(id, (document) => withPartyEdit(document, section));
}

export async function renewInvite({ api, reportSync }: CommandContext, id: string): Promise<void> {
  await reportSync.act(id, () => api.renewInvite(id));
}

/** Gives the id of the copy in which a rejected report is corrected. */
export async function correctReport({ api, reports }: CommandContext, id: string): Promise<string> {
  const copy = await api.correct(id);
  reports.adopt(copy);
  return copy.id;
}
