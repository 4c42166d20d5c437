import {
  amountLabel,
  bodyDiagram,
  coverChart,
  coverLabel,
  coverTimeline,
  DAMAGE_WORDING,
  decodedLabel,
  eventLabel,
  eventsByDate,
  formatDay,
  formatInstant,
  inLanguage,
  rangeLabel,
  sortParts,
  subjectLabel,
  summariseDamage,
  summaryFacts,
  type DamageQuery,
  type Language,
} from '@tutanak/domain';
import { box, EMPTY, row, stack, type Block } from './blocks.ts';
import { place, renderPdf } from './document.ts';
import { picture } from './drawing.ts';
import { COLOURS, TYPE, type TextStyle } from './style.ts';
import { text } from './text.ts';

const SECTION_GAP = 10;
const FIGURE: TextStyle = { ...TYPE.title, colour: COLOURS.ink };
const ALARM: TextStyle = { ...TYPE.strong, colour: COLOURS.danger };

/** A page may end between any two of a section's blocks. */
type Section = (query: DamageQuery, language: Language) => Block[];

const SECTIONS: Section[] = [vehicle, notices, figures, events, parts, cover];

export function drawDamageQuery({
  query,
  language,
}: {
  query: DamageQuery;
  language: Language;
}): Promise<Buffer> {
  const letterhead = {
    title: DAMAGE_WORDING.title,
    footer: [subjectLabel(query), DAMAGE_WORDING.source[language]],
  };
  return renderPdf(letterhead, (pdf) => {
    for (const section of SECTIONS) {
      for (const [index, block] of section(query, language).entries()) {
        place(pdf, block, index === 0 ? SECTION_GAP : 0);
      }
    }
  });
}

function vehicle(query: DamageQuery, language: Language): Block[] {
  const words = inLanguage(DAMAGE_WORDING, language);
  const subject = figure({ label: words[query.inputType], value: subjectLabel(query) });
  const time = figure({ label: words.queriedAt, value: formatInstant(query.queriedAt) });
  return [row([stack([subject, text(decodedLabel(query.decoded))]), time])];
}

function notices({ result }: DamageQuery, language: Language): Block[] {
  const words = inLanguage(DAMAGE_WORDING, language);
  const summary = summariseDamage(result);
  return (['heavyDamage', 'neverInsured', 'noDamage'] as const)
    .filter((finding) => summary[finding])
    .map((finding) => {
      const alarming = finding !== 'noDamage';
      const title = text(words[finding], alarming ? ALARM : TYPE.strong);
      const fill = alarming ? COLOURS.dangerGround : COLOURS.ground;
      return box(stack([title, text(words[`${finding}Hint`])]), { padding: [6, 8], fill });
    });
}

function figures(query: DamageQuery, language: Language): Block[] {
  if (summariseDamage(query.result).noDamage) return [];
  const { headline, details } = summaryFacts(query, language);
  const small = stack(details.map(({ label, value }) => text(`${label}: ${value}`)));
  const all = row([...headline.map(figure), { width: 190, block: small }], { centred: true });
  return [box(all, { padding: [6, 8], fill: COLOURS.ground })];
}

function events({ result }: DamageQuery, language: Language): Block[] {
  const words = inLanguage(DAMAGE_WORDING, language);
  const lines = eventsByDate(result.events).map(({ date, type, amountKurus, heavyDamage }) =>
    line([
      text(formatDay(date)),
      text(eventLabel(type, language)),
      heavyDamage ? text(words.heavyEvent, ALARM) : EMPTY,
      text(amountLabel(amountKurus, language), { ...TYPE.strong, align: 'right' }),
    ]),
  );
  return titled(words.events, lines);
}

function parts({ result }: DamageQuery, language: Language): Block[] {
  const words = inLanguage(DAMAGE_WORDING, language);
  if (summariseDamage(result).noDamage) return [];
  if (result.replacedParts.length === 0) return titled(words.parts, [text(words.noParts)]);

  const { panels, others } = sortParts(result.replacedParts);
  const diagram = { width: 190, block: picture(bodyDiagram(panels, language)) };
  const key = panels.map((panel, index) => text(`${index + 1}. ${words.panel[panel]}`));
  const otherLines = others.map((name) => line([text(name)]));
  return [
    ...titled(words.parts, [row([diagram, stack(key, 3)], { gap: 30, centred: true })]),
    ...titled(words.otherParts, otherLines),
  ];
}

function cover(query: DamageQuery, language: Language): Block[] {
  const words = inLanguage(DAMAGE_WORDING, language);
  if (query.result.insuranceHistory.length === 0) return [];

  const entries = coverTimeline(query);
  const chart = { width: 220, block: picture(coverChart(query, language)) };
  const warning = entries.some(({ kind }) => kind === 'gap') ? text(words.gapHint) : EMPTY;
  const lines = entries.map((entry) => {
    const style = entry.kind === 'gap' ? ALARM : TYPE.body;
    return line([text(rangeLabel(entry), style), text(coverLabel(entry, language), style)]);
  });
  return titled(words.cover, [row([chart, warning], { gap: 48, centred: true }), ...lines]);
}

/** The title is joined to the first block, so that it is never left alone at the foot of a page. */
function titled(title: string, [first, ...rest]: Block[]): Block[] {
  if (!first) return [];
  const heading = box(text(title, TYPE.heading), { padding: [3, 0], underline: COLOURS.brand });
  return [stack([heading, first], 2), ...rest];
}

function figure({ label, value }: { label: string; value: string }): Block {
  return stack([text(label, TYPE.label), text(value, FIGURE)]);
}

function line(cells: Block[]): Block {
  return box(row(cells), { padding: [2, 0], underline: COLOURS.rule });
}
