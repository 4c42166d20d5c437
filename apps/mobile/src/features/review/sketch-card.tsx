import { isOnSketch, sketchDrawing, type Sketched } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewPart } from '../../parts/reading/review-part.tsx';
import { SketchPicture } from '../../parts/reading/sketch-picture.tsx';
import { Column, List, Text } from '../../ui/index.ts';

export function SketchCard({
  report,
  editable,
}: {
  report: Sketched;
  editable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const absent = report.parties.filter((party) => !isOnSketch(party, report.scene));
  return (
    <List>
      <ReviewPart step="sketch" editable={editable}>
        <Column>
          {absent.length < report.parties.length && (
            <>
              <SketchPicture
                drawing={sketchDrawing(report)}
                label={t(`layout.${report.scene.layout}`)}
              />
              <Text variant="caption" colour="muted">
                {t('sketch.legend')}
              </Text>
            </>
          )}
          {absent.map(({ role }) => (
            <Text key={role} colour="muted">
              {t('sketch.absent', { role })}
            </Text>
          ))}
        </Column>
      </ReviewPart>
    </List>
  );
}
