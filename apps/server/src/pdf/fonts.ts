import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

function readFont(file: string): Font {
  const url = new URL(import.meta.resolve(`@expo-google-fonts/ibm-plex-sans/${file}`));
  return create(readFileSync(url)) as Font;
}

// pdfkit's built-in fonts lack ğ, ş, ı, İ and ₺. These hold Latin, Greek and Cyrillic, in both
// weights. They are parsed once, because parsing takes as long as drawing a whole report.
const FONTS = {
  regular: readFont('400Regular/IBMPlexSans_400Regular.ttf'),
  bold: readFont('600SemiBold/IBMPlexSans_600SemiBold.ttf'),
};

export type FontName = keyof typeof FONTS;

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  for (const [name, font] of Object.entries(FONTS)) {
    // @ts-expect-error pdfkit takes a parsed font, but its published types do not say so yet.
    pdf.registerFont(name, font);
  }
}

/** The text with each character that the font lacks spelt as its code point, as in `[U+1F697]`. */
export function printable(text: string): string {
  const withPlainSpaces = text.replace(/[^\S\n]/g, ' ');
  return withPlainSpaces.replace(/\S/gu, (character) => {
    const codePoint = character.codePointAt(0) as number;
    if (FONTS.regular.hasGlyphForCodePoint(codePoint)) return character;
    return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
  });
}
