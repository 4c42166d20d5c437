import type { PartySection } from '../report/party.ts';
import type { Language } from '../wording.ts';
import { scenarioStatement } from './scenario-wording.ts';

type Told = Pick<PartySection, 'scenario' | 'scenarioAnswer' | 'statement'>;

/** The sentences that follow from the picture and the answer. The first release kept its own in `statement`. */
export function draftedStatement({ scenario, scenarioAnswer }: Told, language: Language): string {
  return scenario && scenarioAnswer ? scenarioStatement(scenario, language) : '';
}

/** The drafted sentences in that language, and then the driver's own words as they wrote them. */
export function wholeStatement(section: Told, language: Language): string {
  return [draftedStatement(section, language), section.statement].filter(Boolean).join('\n');
}
