import { ROAD_KINDS, ROAD_LAYOUTS, showsDirection, sketchSoFar, type Scene } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useReport } from '../../parts/report/use-report.ts';
import { withSceneEdit } from '../../reports/edits.ts';
import { Chip, Column, Inline, Text } from '../../ui/index.ts';

/** Driver A chooses the road for both. */
export function RoadChoice(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const report = useReport();
  const { scene } = report;
  const change = (to: Partial<Scene>): void => edit((document) => withSceneEdit(document, to));

  if (report.holderRole === 'B') {
    return (
      <Text variant="caption" colour="muted">
        {t('sketch.roadByA', { layout: t(`layout.${sketchSoFar(report).scene.layout}`) })}
      </Text>
    );
  }
  return (
    <>
      <Column>
        <Text variant="strong">{t('sketch.road')}</Text>
        <Inline wrap>
          {ROAD_LAYOUTS.map((layout) => (
            <Chip
              key={layout}
              role="radio"
              label={t(`layout.${layout}`)}
              checked={layout === scene.layout}
              onPress={() => change({ layout, road: showsDirection(layout) ? scene.road : null })}
            />
          ))}
        </Inline>
      </Column>
      {showsDirection(scene.layout) && (
        <Column>
          <Text variant="strong">{t('sketch.direction')}</Text>
          <Inline wrap>
            {[...ROAD_KINDS, null].map((road) => (
              <Chip
                key={road ?? 'none'}
                role="radio"
                label={t(road ? `road.${road}` : 'sketch.noDirection')}
                checked={road === scene.road}
                onPress={() => change({ road })}
              />
            ))}
          </Inline>
        </Column>
      )}
    </>
  );
}
