import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

const SCRIPTS = ['latin', 'arabic', 'georgian'] as const;
export type Script = (typeof SCRIPTS)[number];
export type Weight = 'regular' | 'bold';

function readFamily(packageName: string, family: string): Record<Weight, Font> {
  const read = (weight: string): Font => {
    const file = `@expo-google-fonts/${packageName}/${weight}/${family}_${weight}.ttf`;
    return create(readFileSync(new URL(import.meta.resolve(file)))) as Font;
  };
  return { regular: read('400Regular'), bold: read('600SemiBold') };
}

// pdfkit's built-in fonts lack ğ, ş, ı, İ and ₺. The Latin family also holds Greek and Cyrillic, and
// the Arabic one Persian. They are parsed once, because that takes as long as drawing a whole report.
const FONTS: Record<Script, Record<Weight, Font>> = {
  latin: readFamily('ibm-plex-sans', 'IBMPlexSans'),
  arabic: readFamily('ibm-plex-sans-arabic', 'IBMPlexSansArabic'),
  georgian: readFamily('noto-sans-georgian', 'NotoSansGeorgian'),
};

/** A document embeds only the fonts that it has used. */
export function setFont(
  pdf: PDFKit.PDFDocument,
  script: Script,
  { font, size }: { font: Weight; size: number },
): PDFKit.PDFDocument {
  return pdf.font(`${script}-${font}`, size);
}

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  for (const script of SCRIPTS) {
    for (const [weight, font] of Object.entries(FONTS[script])) {
      // @ts-expect-error pdfkit takes a parsed font, but its published types do not say so yet.
      pdf.registerFont(`${script}-${weight}`, font);
    }
  }
}

/** How far a script's letters reach above and below the baseline, at a size of 1. */
export function reachOf(script: Script): { above: number; below: number } {
  const { ascent, descent, unitsPerEm } = FONTS[script].regular;
  return { above: ascent / unitsPerEm, below: -descent / unitsPerEm };
}

/** The script whose font prints this character, if any does. */
export function scriptOf(character: string): Script | undefined {
  // Persian has these inside words, where they decide the shapes of the letters on either side.
  if (/\p{Join_Control}/u.test(character)) return 'arabic';
  const codePoint = character.codePointAt(0) as number;
  return SCRIPTS.find((script) => FONTS[script].regular.hasGlyphForCodePoint(codePoint));
}

/**
 * The text with each character that no font has spelt as its code point, as in `[U+1F697]`.
 * Marks of direction stay: they have no shape, but decide the order of what stands around them.
 */
export function printable(text: string): string {
  const withPlainSpaces = text.replace(/[^\S\n]/g, ' ');
  return withPlainSpaces.replace(/[^\n -~\p{Bidi_Control}]/gu, (character) => {
    if (scriptOf(character)) return character;
    const codePoint = character.codePointAt(0) as number;
    return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
  });
}
