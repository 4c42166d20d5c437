import type { ReactNode } from 'react';
import { StepScreen } from '../../parts/report/step-screen.tsx';
import { useEditor, useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { withSceneEdit } from '../../reports/edits.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';
import { SceneFields } from './scene-fields.tsx';

export const SceneScreen = withReport(SceneStep, { step: 'scene' });

function SceneStep(): ReactNode {
  return (
    <StepScreen step="scene">
      <ReportScene />
    </StepScreen>
  );
}

function ReportScene(): ReactNode {
  const { current, edit } = useEditor();
  const { subscribe } = useSession().reports.follow(useReportId());
  return (
    <SceneFields
      scene={{ current: () => shownReport(current()).scene, subscribe }}
      onChange={(change) =>
        edit((document) => withSceneEdit(document, change(shownReport(document).scene)))
      }
    />
  );
}
