import { ANSWER_WORDING, QUESTION_WORDING, questionFor, QUESTIONS } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language.ts';
import { Chip, FieldError, Inline, Section } from '../../ui/index.ts';
import { DraftPreview } from './draft-preview.tsx';
import type { TellingForm } from './use-telling-form.ts';

/** What is asked once a driver has a car in the picture, and then what their answers draft. */
export function Questions({ form }: { form: TellingForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { choice, answer, road, roadsOffered } = form;
  if (!choice) return null;
  const question = questionFor(choice);
  return (
    <>
      <Section title={QUESTION_WORDING[question][language]}>
        <Inline wrap>
          {[...QUESTIONS[question], 'unsure' as const].map((each) => (
            <Chip
              key={each}
              role="radio"
              label={
                each === 'unsure' ? t('scenario.unsure') : ANSWER_WORDING[each].label[language]
              }
              checked={each === answer}
              onPress={() => form.setAnswer(each)}
            />
          ))}
        </Inline>
      </Section>
      {roadsOffered.length > 0 && (
        <Section title={t('sketch.direction')}>
          <Inline wrap>
            {roadsOffered.map((each) => (
              <Chip
                key={each}
                role="radio"
                label={t(`road.${each}`)}
                checked={each === road}
                onPress={() => form.setRoad(each)}
              />
            ))}
          </Inline>
        </Section>
      )}
      {answer && <DraftPreview telling={{ choice, answer }} />}
    </>
  );
}

/** Stands by the main button and names the question, which may have scrolled out of sight. */
export function Unanswered({ form: { needed, choice } }: { form: TellingForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const question = choice && QUESTION_WORDING[questionFor(choice)][language];
  return <FieldError error={needed && t(`scenario.needed.${needed}`, { question })} />;
}
