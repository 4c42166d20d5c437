import { draftedStatement, type Bilingual, type ReportContent } from '@tutanak/domain';
import { box, indented, stack, type Block, type Pdf } from '../blocks.ts';
import { INSET } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingual, bilingualLine, longText } from '../text.ts';
import { placeSides, type PrintedParty } from './sides.ts';

const TITLE = { tr: 'Sürücü beyanları', en: 'Statements' };
const DRAFTED = {
  tr: 'Seçimlerine göre uygulamanın yazdığı metin',
  en: 'Written by the app from their choices',
};
const OWN_WORDS = { tr: 'Sürücünün kendi ifadesi', en: 'In their own words' };
const AS_GIVEN = { tr: 'Beyan metni', en: 'Text of the statement' };

export function placeStatements(pdf: Pdf, { format, parties }: ReportContent): void {
  // The first format holds the app's sentences and the driver's own in one text.
  const label = format === 1 ? AS_GIVEN : OWN_WORDS;
  placeSides(pdf, TITLE, parties, (party) => {
    const account = [...drafted(party), caption(label), longText(party.section.statement || '–')];
    return account.map((flow) => indented(flow, INSET));
  });
}

function drafted({ section }: PrintedParty): Block[] {
  const sentences = { tr: draftedStatement(section, 'tr'), en: draftedStatement(section, 'en') };
  return sentences.tr ? [stack([caption(DRAFTED), bilingual(sentences)])] : [];
}

function caption(words: Bilingual): Block {
  return box(bilingualLine(words, TYPE.label), { padding: [2.5, 0] });
}
