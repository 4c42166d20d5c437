/** Only the letters of an insurer's free text, without case or accents: `Ön Kapı` is `onkapi`. */
export function plainLetters(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(/ı/g, 'i').replace(/\P{L}/gu, '');
}
