import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band, FailureNotice, Loading, Screen, Text } from '../../../ui/index.ts';
import { QueryHeading } from '../query-heading.tsx';
import { useDamageWording } from '../use-damage-wording.ts';
import { CoverTimeline } from './cover-timeline.tsx';
import { Events } from './events.tsx';
import { NoteField } from './note-field.tsx';
import { Parts } from './parts.tsx';
import { ResultActions } from './result-actions.tsx';
import { Summary } from './summary.tsx';
import { useDamageQuery } from './use-damage-query.ts';

export function ResultScreen(): ReactNode {
  const { t } = useTranslation();
  const { words } = useDamageWording();
  const { queryId } = useLocalSearchParams<{ queryId: string }>();
  const { query, failure, retry } = useDamageQuery(queryId);

  if (!query) {
    return (
      <Screen title={t('damageResult.title')}>
        {failure ? <FailureNotice failure={failure} onRetry={retry} /> : <Loading />}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('damageResult.title')}
      band={
        <Band>
          <QueryHeading query={query} onBand />
        </Band>
      }
      footer={<ResultActions query={query} />}
    >
      <Summary query={query} />
      {query.saved && <NoteField query={query} />}
      <Events events={query.result.events} />
      <Parts record={query.result} />
      <CoverTimeline query={query} />
      <Text variant="caption" colour="muted">
        {words.source}
      </Text>
    </Screen>
  );
}
