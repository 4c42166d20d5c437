export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Every text of the product has this shape: on a screen, in a mail, on a page and in a PDF. */
export type Bilingual = Record<Language, string>;

export type InOneLanguage<Wording> = Wording extends Bilingual
  ? string
  : { [Key in keyof Wording]: InOneLanguage<Wording[Key]> };

/** The same tree of objects and lists, with each text in one language. */
export function inLanguage<Wording extends object>(
  wording: Wording,
  language: Language,
): InOneLanguage<Wording> {
  function pick(node: object): unknown {
    if (Array.isArray(node)) return node.map(pick);
    if (language in node) return (node as Bilingual)[language];
    return Object.fromEntries(Object.entries(node).map(([key, part]) => [key, pick(part)]));
  }
  return pick(wording) as InOneLanguage<Wording>;
}

export function joined(texts: Bilingual[], separator: string): Bilingual {
  return {
    tr: inLanguage(texts, 'tr').join(separator),
    en: inLanguage(texts, 'en').join(separator),
  };
}
