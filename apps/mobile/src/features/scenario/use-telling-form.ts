import {
  roadIn,
  roadsFor,
  standingAnswer,
  type RoadKind,
  type ScenarioAnswer,
  type ScenarioCar,
  type ScenarioChoice,
  type ScenarioPicture,
} from '@tutanak/domain';
import { useState } from 'react';
import { useDocument, useReport } from '../../parts/report/use-report.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { useChooseScenario } from './use-choose-scenario.ts';
import { useChosenRoad } from './use-chosen-road.ts';

type Needed = 'car' | 'answer' | 'road';

export interface TellingForm {
  picture: ScenarioPicture;
  choice: ScenarioChoice | null;
  answer: ScenarioAnswer | null;
  road: RoadKind | null;
  /** Empty unless this driver is asked. */
  roadsOffered: readonly RoadKind[];
  /** What `finish` found lacking, for as long as it lacks. */
  needed: Needed | null;
  setAnswer: (answer: ScenarioAnswer) => void;
  setRoad: (road: RoadKind) => void;
  finish: () => void;
}

/** The questions that follow a picture. Nothing is written to the report until `finish`. */
export function useTellingForm(picture: ScenarioPicture, car: ScenarioCar | null): TellingForm {
  const { holderRole } = useReport();
  const section = useDocument(ownSection);
  const choose = useChooseScenario();
  const [answered, setAnswered] = useState({
    choice: section.scenario,
    answer: standingAnswer(section),
  });
  const [statedRoad, setRoad] = useState(useChosenRoad());
  const [checked, setChecked] = useState(false);

  const { id, mirrored } = picture;
  const choice = car && { id, car, mirrored };
  // An answer is about one car, and does not follow its driver to the other.
  const answer = answered.choice?.id === id && answered.choice.car === car ? answered.answer : null;
  const road = roadIn(id, statedRoad);
  const roadsOffered = holderRole === 'A' && roadsFor(id).length > 1 ? roadsFor(id) : [];

  function firstNeeded(): Needed | null {
    if (!choice) return 'car';
    if (!answer) return 'answer';
    return roadsOffered.length > 0 && !road ? 'road' : null;
  }

  return {
    picture,
    choice,
    answer,
    road,
    roadsOffered,
    needed: checked ? firstNeeded() : null,
    setAnswer: (given) => setAnswered({ choice, answer: given }),
    setRoad,
    finish() {
      if (choice && answer && !firstNeeded()) choose({ choice, answer }, road);
      else setChecked(true);
    },
  };
}
