import { formatPlate } from '../input/plate.ts';
import { formatMoney } from '../money.ts';
import { INSURERS } from '../policy/insurers.ts';
import { formatDay } from '../time.ts';
import { inLanguage, type Language } from '../wording.ts';
import { coverGaps, type AnsweredQuery, type CoverEntry, type DayRange } from './cover.ts';
import type { DecodedChassis } from './damage-query.ts';
import type { DamageSubject } from './damage-record.ts';
import { eventKind } from './events.ts';
import { sortParts } from './panels.ts';
import { isReportedAmount, summariseDamage } from './summary.ts';
import { DAMAGE_WORDING } from './wording.ts';

interface Figure {
  label: string;
  value: string;
}

/** The figures at the top of a result. */
export function summaryFacts(
  query: AnsweredQuery,
  language: Language,
): { headline: Figure[]; details: Figure[] } {
  const words = inLanguage(DAMAGE_WORDING, language);
  const { eventCount, totalKurus, eventsWithoutAmount } = summariseDamage(query.result);
  const { panels, others } = sortParts(query.result.replacedParts);
  const unreported = { label: words.eventsWithoutAmount, value: String(eventsWithoutAmount) };
  return {
    headline: [
      { label: words.eventCount, value: String(eventCount) },
      { label: words.total, value: amountLabel(totalKurus, language) },
    ],
    details: [
      ...(eventsWithoutAmount > 0 ? [unreported] : []),
      { label: words.partCount, value: String(panels.length + others.length) },
      { label: words.gapCount, value: String(coverGaps(query).length) },
    ],
  };
}

export function subjectLabel({ inputType, inputValue }: DamageSubject): string {
  return inputType === 'plate' ? formatPlate(inputValue) : inputValue;
}

/** `2013 Volkswagen Tiguan`, or as much of that as is known. */
export function decodedLabel(decoded: DecodedChassis | null): string {
  return [decoded?.year, decoded?.make, decoded?.model].filter(Boolean).join(' ');
}

export function amountLabel(amountKurus: number | null, language: Language): string {
  return isReportedAmount(amountKurus)
    ? formatMoney(amountKurus)
    : DAMAGE_WORDING.noAmount[language];
}

/** A type that we have no word for is shown in the insurer's words. */
export function eventLabel(type: string, language: Language): string {
  const words = inLanguage(DAMAGE_WORDING, language);
  const kind = eventKind(type);
  if (kind) return words.eventKind[kind];
  const spaced = type.replace(/_/g, ' ').trim();
  return spaced.replace(/^./, (first) => first.toLocaleUpperCase(language)) || words.untypedEvent;
}

export function coverLabel(entry: CoverEntry, language: Language): string {
  const words = inLanguage(DAMAGE_WORDING, language);
  if (entry.kind === 'gap') return words.gap;
  const insurer = INSURERS.find(({ code }) => code === entry.insurerCode);
  const insurerName = insurer?.name ?? `${words.insurerCode} ${entry.insurerCode}`;
  return `${words.branch[entry.branch]} · ${insurerName}`;
}

export function rangeLabel({ from, to }: DayRange): string {
  return from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
}
