import { SCENE_ENTRIES, type Scene } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Facts, List } from '../../ui/index.ts';
import { sceneFact } from './facts.ts';
import { ReviewPart } from './review-part.tsx';

export function SceneCard({ scene, editable }: { scene: Scene; editable: boolean }): ReactNode {
  const { i18n } = useTranslation();
  return (
    <List>
      <ReviewPart step="scene" editable={editable}>
        <Facts facts={SCENE_ENTRIES.map((entry) => sceneFact(i18n, scene, entry))} />
      </ReviewPart>
    </List>
  );
}
