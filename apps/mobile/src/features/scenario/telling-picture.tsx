import {
  oppositeChoice,
  otherRole,
  partyOf,
  scenarioBanner,
  type PicturedDriver,
  type Role,
  type ScenarioAnswer,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { SketchPicture } from '../../parts/reading/sketch-picture.tsx';
import { useReport } from '../../parts/report/use-report.ts';
import type { TellingForm } from './use-telling-form.ts';

/** It leaves out the other driver's answer, so that taking the picture is not agreeing with that. */
export function TellingPicture({ form }: { form: TellingForm }): ReactNode {
  const report = useReport();
  const { picture, choice, answer, road } = form;

  function driver(role: Role, given: ScenarioAnswer | null): PicturedDriver {
    return { role, answer: given, vehicleKind: partyOf(report, role)?.section.vehicleKind ?? null };
  }

  const drivers = choice && {
    [choice.car]: driver(report.holderRole, answer),
    [oppositeChoice(choice).car]: driver(otherRole(report.holderRole), null),
  };
  return <SketchPicture drawing={scenarioBanner(picture, drivers ?? {}, road)} />;
}
