import type { ReactNode } from 'react';
import { useSession } from '../../auth/use-session.ts';
import { StepScreen } from '../steps/step-screen.tsx';
import { shownReport } from '../sync/document.ts';
import { withSceneEdit } from '../sync/edits.ts';
import { useEditor, useReportId } from '../use-report.ts';
import { withReport } from '../with-report.tsx';
import { SceneFields } from './scene-fields.tsx';

export const SceneScreen = withReport(SceneStep, { editing: true });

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
