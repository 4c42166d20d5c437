import {
  formatInstant,
  insurerRefOf,
  type Bilingual,
  type Report,
  type Verdict,
} from '@tutanak/domain';
import { stack, type Block, type Pdf } from '../blocks.ts';
import { placeWithText, type Letterhead } from '../document.ts';
import { entry, field, GAP, heading, INSET } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingualLine } from '../text.ts';

const DECISIONS: Record<Verdict['status'], Bilingual> = {
  accepted: { tr: 'Kabul edildi', en: 'Accepted' },
  rejected: { tr: 'Reddedildi', en: 'Rejected' },
};

/** When the report was submitted, and what the insurer has answered so far. */
export function insurerAnswer(report: Report): Block | null {
  const { outcome } = report;
  if (!('submittedAt' in outcome)) return null;
  return stack([
    heading({ tr: 'Sigorta şirketine bildirim', en: 'Submission to the insurer' }),
    field({ tr: 'Gönderim', en: 'Submitted at' }, entry(formatInstant(outcome.submittedAt))),
    field({ tr: 'Referans no', en: 'Reference' }, entry(insurerRefOf(report) ?? '', TYPE.strong)),
    ...(outcome.kind === 'decided' ? verdictLines(outcome.verdict, outcome.earlier?.at(-1)) : []),
  ]);
}

export function placeVerdictReason(pdf: Pdf, { outcome }: Report): void {
  if (outcome.kind !== 'decided' || !outcome.verdict.reason) return;
  const title = heading({ tr: 'Kararın gerekçesi', en: 'The insurer’s reason' });
  placeWithText(pdf, title, outcome.verdict.reason, { gap: GAP, inset: INSET });
}

function verdictLines(verdict: Verdict, before: Verdict | undefined): Block[] {
  const lines = [
    field({ tr: 'Karar', en: 'Decision' }, bilingualLine(DECISIONS[verdict.status], TYPE.strong)),
    field({ tr: 'Karar zamanı', en: 'Decided at' }, entry(formatInstant(verdict.decidedAt))),
    field({ tr: 'Kusur oranları', en: 'Fault shares' }, entry(sharesOf(verdict), TYPE.strong)),
  ];
  if (before?.faultShares)
    lines.push(field({ tr: 'Önceki karar', en: 'Earlier decision' }, entry(sharesOf(before))));
  return lines;
}

function sharesOf({ faultShares }: Verdict): string {
  return faultShares ? `A: %${faultShares.A} · B: %${faultShares.B}` : '';
}

export function referenceOf(report: Report): Letterhead['reference'] {
  const value = insurerRefOf(report);
  return value
    ? { label: { tr: 'Sigorta referans no', en: 'Insurer’s reference' }, value }
    : undefined;
}
