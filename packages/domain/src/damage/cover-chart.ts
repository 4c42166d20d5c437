import { circle, path, type Drawing, type Shape } from '../sketch/drawing.ts';
import { daysBetween, type Day } from '../time.ts';
import { inLanguage, type Language } from '../wording.ts';
import { coverGaps, recordedRange, type AnsweredQuery, type DayRange } from './cover.ts';
import { DAMAGE_WORDING } from './wording.ts';

/** Far apart in lightness, so that they can be told apart in grey too. */
const COVER_COLOURS = { covered: '#5B1F52', gap: '#F0A13A', event: '#C4261C' };

const SIZE = { width: 320, height: 108 };
const MARGIN = 22;
const BAR = { top: 20, bottom: 36 };
const KEY = { swatch: 78, label: 96 };
const AXIS = '#5F5663';
const MOST_YEAR_LABELS = 7;

/** One bar from the first record to the query: comprehensive cover, its gaps, and a dot per event. */
export function coverChart(query: AnsweredQuery, language: Language): Drawing {
  const recorded = recordedRange(query);
  const perDay = (SIZE.width - 2 * MARGIN) / (daysBetween(recorded.from, recorded.to) + 1);

  function xOf(day: Day): number {
    return MARGIN + daysBetween(recorded.from, day) * perDay;
  }

  function drawBar({ from, to }: DayRange, fill: string): Shape {
    // A gap of a few days in ten years must still show.
    const width = Math.max(xOf(to) + perDay - xOf(from), 2);
    return path(`M${xOf(from)} ${BAR.top} h${width} V${BAR.bottom} h${-width} Z`, { fill });
  }

  function drawYear(year: number): Shape[] {
    const x = xOf(`${year}-01-01`);
    return [
      path(`M${x} ${BAR.bottom + 2} v4`, { stroke: AXIS, strokeWidth: 1 }),
      { kind: 'label', text: String(year), x, y: BAR.bottom + 16, size: 12, fill: AXIS },
    ];
  }

  const shapes = [
    drawBar(recorded, COVER_COLOURS.covered),
    ...coverGaps(query).map((gap) => drawBar(gap, COVER_COLOURS.gap)),
    ...query.result.events.map(({ date }) =>
      circle({ x: xOf(date), y: BAR.top - 9 }, 5, { fill: COVER_COLOURS.event }),
    ),
    ...labelledYears(recorded).flatMap(drawYear),
    ...drawKey(language),
  ];
  return { ...SIZE, shapes };
}

function drawKey(language: Language): Shape[] {
  const { chartKey } = inLanguage(DAMAGE_WORDING, language);
  return (['covered', 'gap', 'event'] as const).flatMap((mark, index): Shape[] => {
    const x = (SIZE.width / 3) * (index + 0.5);
    const fill = COVER_COLOURS[mark];
    return [
      mark === 'event'
        ? circle({ x, y: KEY.swatch }, 5, { fill })
        : path(`M${x - 12} ${KEY.swatch - 5} h24 v10 h-24 Z`, { fill }),
      { kind: 'label', text: chartKey[mark], x, y: KEY.label, size: 12, fill: AXIS },
    ];
  });
}

/** The years that begin within the range, thinned out until their labels fit. */
function labelledYears({ from, to }: DayRange): number[] {
  const first = Number(from.slice(0, 4)) + 1;
  const count = Number(to.slice(0, 4)) - first + 1;
  const step = Math.ceil(count / MOST_YEAR_LABELS);
  return Array.from({ length: count }, (_, index) => first + index).filter(
    (year) => (year - first) % step === 0,
  );
}
