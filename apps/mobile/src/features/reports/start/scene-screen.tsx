import type { ReactNode } from 'react';
import { StepScreen } from '../steps/step-screen.tsx';
import { shownReport } from '../sync/document.ts';
import { withSceneEdit } from '../sync/edits.ts';
import { useDocument, useEditor } from '../use-report.ts';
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
  const { edit } = useEditor();
  const scene = useDocument((document) => shownReport(document).scene);
  return (
    <SceneFields
      scene={scene}
      onChange={(change) =>
        edit((document) => withSceneEdit(document, change(shownReport(document).scene)))
      }
    />
  );
}
