import { isOnSketch, sketchDrawing, sketchSoFar } from '@tutanak/domain';
import Move from 'lucide-react-native/icons/move';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeButton } from '../../parts/reading/review-part.tsx';
import { SketchPicture } from '../../parts/reading/sketch-picture.tsx';
import { changeStep } from '../../parts/report/navigation.ts';
import type { ShownReport } from '../../reports/shown-report.ts';
import { Card, Column, IconButton, Inline, Text } from '../../ui/index.ts';

export function SketchPart({
  report,
  editable,
}: {
  report: ShownReport;
  editable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [showsLegend, setShowsLegend] = useState(false);
  const sketched = sketchSoFar(report);
  const { scene, parties } = sketched;
  const absent = parties.filter(
    (party) => party.section.circumstances.length > 0 && !isOnSketch(party, scene),
  );
  const picture = (
    <SketchPicture drawing={sketchDrawing(sketched)} label={t(`layout.${scene.layout}`)} />
  );

  return (
    <Card>
      {showsLegend && picture}
      <Inline gap="md">
        <Column fill>
          {showsLegend ? (
            <Text variant="caption" colour="muted">
              {t('sketch.legend')}
            </Text>
          ) : (
            picture
          )}
        </Column>
        <Column gap="xs">
          <IconButton
            icon={showsLegend ? ZoomOut : ZoomIn}
            label={t(showsLegend ? 'media.zoomOut' : 'review.enlargeSketch')}
            onPress={() => setShowsLegend(!showsLegend)}
          />
          {editable && (
            <>
              <IconButton
                icon={Move}
                label={`${t('common.change')}: ${t('step.sketch')}`}
                onPress={() => changeStep(report.id, 'sketch')}
              />
              <ChangeButton step="scenario" />
            </>
          )}
        </Column>
      </Inline>
      {absent.map(({ role }) => (
        <Text key={role} variant="caption" colour="muted">
          {t('sketch.absent', { role })}
        </Text>
      ))}
    </Card>
  );
}
