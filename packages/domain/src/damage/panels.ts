import { plainWords } from './plain-words.ts';

/** The panels of the diagram that used-car listings show, from nose to tail. */
export const PANELS = [
  'front_bumper',
  'bonnet',
  'front_left_wing',
  'front_right_wing',
  'front_left_door',
  'front_right_door',
  'roof',
  'rear_left_door',
  'rear_right_door',
  'rear_left_wing',
  'rear_right_wing',
  'boot_lid',
  'rear_bumper',
] as const;
export type Panel = (typeof PANELS)[number];

interface ReplacedParts {
  /** In the order of `PANELS`, which is how the diagram and the list number them. */
  panels: Panel[];
  /** Parts that fit no panel, in the insurer's own words. */
  others: string[];
}

/**
 * Every word that a panel's name or a remark on it can hold, in Turkish and English, by what it
 * says. FR and RR are also short for plain front and rear, so they give no side.
 */
const WORDS = {
  front: ['on', 'front', 'frt', 'fl', 'fr', 'lf', 'rf'],
  rear: ['arka', 'rear', 'back', 'quarter', 'rl', 'rr', 'lr'],
  left: ['sol', 'left', 'lh', 'fl', 'lf', 'rl', 'lr'],
  right: ['sag', 'right', 'rh', 'rf'],
  bumper: ['tampon', 'tamponu', 'bumper', 'bumpercover'],
  bonnet: ['kaput', 'kaputu', 'motorkaput', 'motorkaputu', 'bonnet', 'hood', 'enginehood'],
  roof: ['tavan', 'tavani', 'roof'],
  boot: ['bagaj', 'arkakapak', 'boot', 'trunk', 'tailgate', 'liftgate', 'decklid', 'hatch'],
  wing: ['camurluk', 'camurlugu', 'wing', 'fender', 'quarter'],
  door: ['kapi', 'kapisi', 'door'],
  lid: ['kapak', 'kapagi', 'lid'],
  sheet: ['sac', 'saci', 'panel', 'paneli', 'dis', 'outer', 'skin', 'side', 'hand'],
  quantity: ['komple', 'tek', 'adet', 'assembly', 'complete'],
  original: ['orijinal', 'orjinal', 'orj', 'oem', 'logolu', 'yeni', 'original', 'genuine', 'new'],
  substitute: ['esdeger', 'muadil', 'yansanayi', 'logosuz', 'cikma', 'aftermarket', 'used'],
  finish: ['boyali', 'boyasiz', 'astarli', 'painted', 'primed'],
  sensors: ['sensorlu', 'sensorsuz', 'parksensorlu', 'sensordelikli', 'delikli', 'deliksiz'],
  lamps: ['sisli', 'sissiz', 'sisfarli', 'sinyalli', 'sinyalsiz'],
  body: ['sedan', 'hb', 'sw', 'model', 'makyajli'],
  replaced: [
    'degisim',
    'degisimi',
    'degisen',
    'degisenparca',
    'degisti',
    'replaced',
    'replacement',
  ],
  recordSource: ['erp', 'ktt'],
};

const LONGEST_FIRST = Object.values(WORDS)
  .flat()
  .sort((one, other) => other.length - one.length);
const KNOWN_WORD = new RegExp(LONGEST_FIRST.join('|'), 'g');

export function sortParts(names: string[]): ReplacedParts {
  const found = names.map(panelNamed);
  return {
    panels: PANELS.filter((panel) => found.includes(panel)),
    others: withoutRepeats(names.filter((_name, index) => !found[index])),
  };
}

/** Keeps the first spelling of each part. */
function withoutRepeats(names: string[]): string[] {
  const spellings = new Map<string, string>();
  for (const name of names) {
    const part = plainWords(name);
    if (part !== '' && !spellings.has(part)) spellings.set(part, name.trim());
  }
  return [...spellings.values()];
}

function panelNamed(name: string): Panel | null {
  const letters = plainWords(name).replace(/\P{L}/gu, '');
  const words: string[] = letters.match(KNOWN_WORD) ?? [];
  // Any other word makes it a part on a panel, such as a door's mirror or a bumper's grille.
  if (words.join('') !== letters) return null;

  /** The one of these that the name says, or null if it says none or several. */
  function which<Meaning extends keyof typeof WORDS>(...meanings: Meaning[]): Meaning | null {
    const said = meanings.filter((meaning) => WORDS[meaning].some((word) => words.includes(word)));
    return said.length === 1 ? (said[0] ?? null) : null;
  }
  const end = which('front', 'rear');
  const side = which('left', 'right');
  const kind = which('bumper', 'bonnet', 'roof', 'boot', 'wing', 'door');

  // The boot has one "kapak", its lid. Any other is a cap on a panel.
  const lids = words.filter((word) => WORDS.lid.includes(word));
  if (lids.length > (kind === 'boot' ? 1 : 0)) return null;

  // Only wings and doors come in pairs. With a side, anything else is a corner piece.
  if (side && kind !== 'wing' && kind !== 'door') return null;

  switch (kind) {
    case 'bumper':
      return end && `${end}_bumper`;
    case 'bonnet':
      // "Arka kaput" is the boot lid.
      return end === 'rear' ? 'boot_lid' : 'bonnet';
    case 'roof':
      return 'roof';
    case 'boot':
      return 'boot_lid';
    case 'wing':
      return end && side && `${end}_${side}_wing`;
    case 'door':
      return end && side && `${end}_${side}_door`;
    case null:
      return null;
  }
}
