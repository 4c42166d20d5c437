import type { Language, Signature } from '@tutanak/domain';
import { mayHandOver, maySign } from '../agreement.ts';
import { guestOf, isLent } from '../document.ts';
import { withPartyEdit } from '../edits.ts';
import { forgetGuest } from '../forget-guest.ts';
import { afterChoosingOnePhone, afterPassingTo, afterSigning } from '../one-phone.ts';
import type { CommandContext } from './context.ts';
import { asJointReport } from './ways-out.ts';

export function chooseOnePhone({ reports }: CommandContext, id: string): void {
  reports.edit(id, (document) => afterChoosingOnePhone(asJointReport(document)));
}

export async function chooseTwoPhones(context: CommandContext, id: string): Promise<void> {
  const document = context.reports.get(id);
  if (document && guestOf(document)) await forgetGuest(context, id);
  context.reports.edit(id, asJointReport);
}

/** `language` is the owner's, which the app goes back to after the guest. */
export function handOver({ reports }: CommandContext, id: string, language: Language): void {
  reports.edit(id, (document) => {
    if (!mayHandOver(document) || isLent(document)) return document;
    return afterPassingTo(
      afterChoosingOnePhone(withPartyEdit(document, { language })),
      'with_guest',
    );
  });
}

export function takeBack({ reports }: CommandContext, id: string): void {
  reports.edit(id, (document) => afterPassingTo(document, 'with_owner'));
}

/** The owner's signature, which is the second, also sends the report. */
export function signReport(
  { reports, clock, syncLoop }: CommandContext,
  id: string,
  signature: Signature,
): void {
  reports.edit(id, (document) =>
    maySign(document) ? afterSigning(document, signature, clock.now()) : document,
  );
  syncLoop.runSoon();
}
