import type { ScenarioAnswer } from '../report/circumstances.ts';
import type { PartySection } from '../report/party.ts';
import type { Language } from '../wording.ts';
import { ANSWER_WORDING } from './question-wording.ts';
import { pictured, withAnswer } from './scenario-draft.ts';
import { scenarioSentence } from './scenario-wording.ts';

type Told = Pick<
  PartySection,
  'scenario' | 'scenarioAnswer' | 'circumstances' | 'damageZones' | 'statement'
>;

/** The driver's answer, unless they have since removed its tick. */
export function standingAnswer({ scenarioAnswer, circumstances }: Told): ScenarioAnswer | null {
  if (scenarioAnswer === null || scenarioAnswer === 'unsure') return scenarioAnswer;
  return circumstances.includes(scenarioAnswer) ? scenarioAnswer : null;
}

/**
 * A sentence for the answer and one for the picture, each only while the ticks and damage that it
 * speaks of stand. A section from the first release has no answer, and its own in `statement`.
 */
export function draftedStatement(section: Told, language: Language): string {
  const { scenario, scenarioAnswer, circumstances, damageZones } = section;
  if (!scenario || !scenarioAnswer) return '';
  const sentences: string[] = [];

  const answer = standingAnswer(section);
  if (answer && answer !== 'unsure') sentences.push(ANSWER_WORDING[answer].sentence[language]);

  const shown = pictured(scenario);
  const ticks = withAnswer(shown.circumstances, answer);
  const pictureStands =
    ticks.every((tick) => circumstances.includes(tick)) &&
    shown.damageZones.some((zone) => damageZones.includes(zone));
  if (pictureStands) sentences.push(scenarioSentence(scenario, language));
  return sentences.join(' ');
}

/** The drafted sentences in that language, and then the driver's own words as they wrote them. */
export function wholeStatement(section: Told, language: Language): string {
  return [draftedStatement(section, language), section.statement].filter(Boolean).join('\n');
}
