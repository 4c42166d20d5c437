import { blankScene, instantAfter, MINUTE, type Instant, type Scene } from '@tutanak/domain';
import { newId } from '../../device/new-id.ts';
import type { Session } from '../../session/session.ts';
import { stored, type Stored } from '../../storage/stored.ts';

// Long enough to plug in a dead phone, and too short for the form to meet another accident.
const KEPT_FOR = 30 * MINUTE;

/** What the start screen holds before there is a report to hold it. */
export interface StartForm {
  reportId: string;
  keptUntil: Instant;
  scene: Scene;
  suggestedTime?: Instant;
  /** The plate of the vehicle that was picked, `''` for another vehicle, or null before any pick. */
  pickedPlate: string | null;
  typedPlate: string;
}

/** Takes up a form that a killed app left behind, or else begins a new one. */
export function openStartForm({ storage, reports, device, clock }: Session): Stored<StartForm> {
  const now = clock.now();
  const blank: StartForm = {
    reportId: newId(device),
    keptUntil: instantAfter(now, KEPT_FOR),
    scene: blankScene(now.toISOString()),
    suggestedTime: now.toISOString(),
    pickedPlate: null,
    typedPlate: '',
  };
  const form = stored(storage, 'start-form', blank);
  const { keptUntil, reportId } = form.getState();
  if (keptUntil <= now.toISOString() || reports.get(reportId)) form.save(blank);
  return form;
}

export function changeStartForm(form: Stored<StartForm>, change: Partial<StartForm>): void {
  form.save({ ...form.getState(), ...change });
}
