import { describePlace, formatInstant, SCENE_ENTRIES, type Scene } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Facts, Fold } from '../../ui/index.ts';
import { sceneFact } from './facts.ts';
import { ChangeButton } from './review-part.tsx';

export function SceneCard({ scene, editable }: { scene: Scene; editable: boolean }): ReactNode {
  const { t, i18n } = useTranslation();
  const entries = SCENE_ENTRIES.filter(
    (entry) => entry !== 'coordinates' || scene.addressText === '',
  );

  return (
    <Fold
      title={t('step.scene')}
      summary={[
        formatInstant(scene.occurredAt),
        describePlace(scene),
        sceneFact(i18n, scene, 'road').value,
      ]
        .filter(Boolean)
        .join(' · ')}
    >
      <Facts facts={entries.map((entry) => sceneFact(i18n, scene, entry))} />
      {editable && <ChangeButton step="scene" />}
    </Fold>
  );
}
