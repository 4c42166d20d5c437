import { scenarioCarName, scenarioTitle, type ScenarioCar, type ScenarioId } from '@tutanak/domain';
import { BrowserPhone } from './browser-phone.ts';
import { LOOK, t } from './look.ts';

export async function pickScenario(phone: BrowserPhone, id: ScenarioId, car: ScenarioCar) {
  await phone.tap(scenarioTitle(id, LOOK.language));
  await pickCar(phone, id, car);
  await phone.tap(t('common.continue'));
}

export async function pickCar(phone: BrowserPhone, id: ScenarioId, car: ScenarioCar) {
  await phone.tap(new RegExp(`· ${scenarioCarName({ id, car }, LOOK.language)}$`), 'radio');
}

/** Takes the other car in the picture that the other driver chose. */
export async function acceptScenario(phone: BrowserPhone) {
  await phone.tap(t('scenario.accept'));
}
