import { formatCoordinates, formatInstant, type Scene } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Facts, List } from '../../../ui/index.ts';
import { ReviewPart } from './review-part.tsx';

export function SceneCard({ scene, editable }: { scene: Scene; editable: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <List>
      <ReviewPart step="scene" editable={editable}>
        <Facts
          facts={[
            { label: t('scene.time'), value: formatInstant(scene.occurredAt) },
            { label: t('scene.address'), value: scene.addressText },
            {
              label: t('scene.coordinates'),
              value: scene.coordinates ? formatCoordinates(scene.coordinates) : '',
            },
          ]}
        />
      </ReviewPart>
    </List>
  );
}
