import { doubtsAbout, type DoubtKind } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeStep } from '../../parts/report/navigation.ts';
import { useReport } from '../../parts/report/use-report.ts';
import type { Step } from '../../reports/steps.ts';
import { Notice, Section } from '../../ui/index.ts';

const MENDED_AT: Record<DoubtKind, Step> = {
  policy_not_covering: 'details',
  licence_after_accident: 'details',
  same_plate: 'details',
  impact_outside_damage: 'damage',
  each_hit_rear: 'scenario',
  same_car: 'scenario',
  different_pictures: 'scenario',
  each_from_right: 'circumstances',
  neither_moving: 'circumstances',
  rear_not_touched: 'damage',
  impacts_apart: 'sketch',
};

export function DoubtList(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const doubts = doubtsAbout(report);
  if (doubts.length === 0) return null;
  return (
    <Section title={t('review.doubts')} hint={t('review.doubtsHint')}>
      {doubts.map(({ kind, role }) => {
        const step = MENDED_AT[kind];
        const mend = {
          label: t('review.lookAt', { step: t(`step.${step}`) }),
          onPress: () => changeStep(report.id, step),
        };
        return (
          <Notice
            key={`${kind} ${role}`}
            tone="warning"
            text={t(`doubt.${kind}`, { role })}
            action={role === null || role === report.holderRole ? mend : undefined}
          />
        );
      })}
    </Section>
  );
}
