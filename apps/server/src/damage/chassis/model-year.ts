import { DAY } from '@tutanak/domain';

/** Position 10, from 1980. The same codes come round every 30 years. */
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_YEAR = 1980;

/** Makers begin building a model year around May of the year before. */
const BUILT_AHEAD = 245 * DAY;

const VOLKSWAGEN_GROUP = '(WV[123GW]|WA[1U]|WUA|TRU|TMB|VSS|WP[01]|3VW)';

/**
 * The numbers whose position 10 is a model year, and the years in which each kind was issued.
 * The first kind that fits applies.
 */
const YEAR_CODED: { pattern: RegExp; from?: number; to?: number }[] = [
  // North America has a digit in position 7 until 2009, and then a letter. Jeeps built in Italy
  // and Volkswagens built for Europe (ZZZ) have its prefixes without that rule.
  { pattern: /^1C4BU/, from: 2010 },
  { pattern: /^[1-5]..(?!ZZZ)...\d/, to: 2009 },
  { pattern: /^[1-5].{5}[A-Z]/, from: 2010 },
  // China and Tesla
  { pattern: /^(L|7SA|XP7)/, from: 2000 },
  // Opel filled positions 4 to 6 with zeros on its older cars.
  { pattern: /^(W0L|VSX)000/, to: 2009 },
  { pattern: /^W0L/, from: 1990, to: 2019 },
  { pattern: /^(W0V|VXE|VXK)/, from: 2010 },
  // A Korean Hyundai of the 1990s has a letter in position 5 and a digit in position 7.
  { pattern: /^(TMA|KM..\d|KM.{4}[A-Z])/, from: 2000 },
  { pattern: /^(NLH|NLJ|MAL)/, from: 1997 },
  { pattern: /^KM/, from: 1990 },
  // The group's type codes (positions 7 and 8) that were not in use before 2000.
  {
    pattern: new RegExp(
      `^${VOLKSWAGEN_GROUP}...([A-Z].|1[3KPTZ]|16..M|2[EHK]|3[CGHRTUV]|4[FGHLM]|5[EFGJLNP]|6[JR]|7[EHJLNP]|8[JKPRTUVWXY])`,
    ),
    from: 2000,
  },
  { pattern: /^(WVG|WP1)/, from: 2000 },
  { pattern: new RegExp(`^${VOLKSWAGEN_GROUP}`) },
];

/** Null unless the number gives exactly one year: a car of 1995 must never pass for one of 2025. */
export function modelYear(chassis: string, now: Date): number | null {
  const kind = YEAR_CODED.find(({ pattern }) => pattern.test(chassis));
  const code = YEAR_CODES.indexOf(chassis.charAt(9));
  if (!kind || code < 0) return null;

  const newest = new Date(now.getTime() + BUILT_AHEAD).getUTCFullYear();
  const { from = FIRST_YEAR, to = newest } = kind;
  const [year = null, another] = [0, 1, 2]
    .map((round) => FIRST_YEAR + round * YEAR_CODES.length + code)
    .filter((candidate) => candidate >= from && candidate <= to);
  return another ? null : year;
}
