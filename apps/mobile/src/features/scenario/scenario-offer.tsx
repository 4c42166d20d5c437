import { scenarioTitle, type ScenarioChoice } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language.ts';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { Button, Column, Screen, Text } from '../../ui/index.ts';
import { CarCards } from './car-cards.tsx';
import { Questions, Unanswered } from './questions.tsx';
import { TellingPicture } from './telling-picture.tsx';
import { useTellingForm } from './use-telling-form.ts';

interface ScenarioOfferProps {
  from: string;
  choice: ScenarioChoice;
  onDecline: () => void;
}

/** The other car in the picture that the other driver chose. Nothing is written until it is taken. */
export function ScenarioOffer({ from, choice, onDecline }: ScenarioOfferProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useTellingForm(choice, choice.car);
  return (
    <Screen
      title={t('scenario.offer')}
      footer={
        <>
          <Unanswered form={form} />
          <Button kind="plain" label={t('scenario.myOwnWay')} onPress={onDecline} />
          <Button label={t('scenario.accept')} onPress={form.finish} />
        </>
      }
    >
      <SyncNotice />
      <Column>
        <Text colour="muted">
          {t('scenario.offerHint', { name: from, title: scenarioTitle(choice.id, language) })}
        </Text>
        <TellingPicture form={form} />
        <CarCards id={choice.id} own={choice.car} />
      </Column>
      <Questions form={form} />
    </Screen>
  );
}
