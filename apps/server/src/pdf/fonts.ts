import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

function readFont(file: string): Buffer {
  return readFileSync(new URL(import.meta.resolve(`@expo-google-fonts/ibm-plex-sans/${file}`)));
}

// pdfkit's built-in fonts lack ğ, ş, ı, İ and ₺.
export const FONTS = {
  regular: readFont('400Regular/IBMPlexSans_400Regular.ttf'),
  bold: readFont('600SemiBold/IBMPlexSans_600SemiBold.ttf'),
};

// Both weights hold the same characters: Latin, Greek and Cyrillic.
const typeface = create(FONTS.regular) as Font;

/** The text with each character that the font lacks spelt as its code point, as in `[U+1F697]`. */
export function printable(text: string): string {
  const withPlainSpaces = text.replace(/[^\S\n]/g, ' ');
  return withPlainSpaces.replace(/\S/gu, (character) => {
    const codePoint = character.codePointAt(0) as number;
    if (typeface.hasGlyphForCodePoint(codePoint)) return character;
    return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
  });
}
