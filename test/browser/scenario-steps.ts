import {
  ANSWER_WORDING,
  questionFor,
  QUESTIONS,
  scenarioCarName,
  scenarioTitle,
  type ScenarioAnswer,
  type ScenarioCar,
  type ScenarioId,
} from '@tutanak/domain';
import type { BrowserPhone } from './browser-phone.ts';
import { LOOK, t } from './look.ts';

/** Gives the first answer that is offered, in a picture that does not ask for the road. */
export async function pickScenario(phone: BrowserPhone, id: ScenarioId, car: ScenarioCar) {
  await phone.tap(scenarioTitle(id, LOOK.language));
  await pickCar(phone, id, car);
  await phone.tap(t('common.continue'));
}

/** Says which car was theirs, and answers the question that follows. */
export async function pickCar(
  phone: BrowserPhone,
  id: ScenarioId,
  car: ScenarioCar,
  answer: ScenarioAnswer = QUESTIONS[questionFor({ id, car })][0],
) {
  await phone.tap(scenarioCarName({ id, car }, LOOK.language), 'radio');
  await giveAnswer(phone, answer);
}

/** Takes the other car in the picture that the other driver chose. The default suits a rear-end. */
export async function acceptScenario(phone: BrowserPhone, answer: ScenarioAnswer = 'braked_hard') {
  await giveAnswer(phone, answer);
  await phone.tap(t('scenario.accept'));
}

export async function giveAnswer(phone: BrowserPhone, answer: ScenarioAnswer) {
  const label =
    answer === 'unsure' ? t('scenario.unsure') : ANSWER_WORDING[answer].label[LOOK.language];
  await phone.tap(label, 'radio');
}
