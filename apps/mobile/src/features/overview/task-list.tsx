import { missingToSubmit, otherRole, partyOf } from '@tutanak/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openStep } from '../../parts/report/navigation.ts';
import { useDocument } from '../../parts/report/use-report.ts';
import { shownReport, type ShownReport } from '../../reports/shown-report.ts';
import { isDone, stepsOf } from '../../reports/steps.ts';
import { Icon, List, RoleBadge, Row, Section } from '../../ui/index.ts';

export function TaskList(): ReactNode {
  const { t } = useTranslation();
  const document = useDocument((whole) => whole);
  const report = shownReport(document);
  return (
    <>
      <Section title={t('report.yourSteps')}>
        <List>
          {stepsOf(document).map((step) => {
            const done = isDone(document, step);
            return (
              <Row
                key={step}
                leading={
                  done ? (
                    <Icon glyph={CircleCheck} colour="success" />
                  ) : (
                    <Icon glyph={CircleDashed} colour="outline" />
                  )
                }
                title={t(`step.${step}`)}
                detail={done ? undefined : t('report.toDo')}
                onPress={() => openStep(report.id, step)}
              />
            );
          })}
        </List>
      </Section>
      <OtherDriver report={report} />
    </>
  );
}

function OtherDriver({ report }: { report: ShownReport }): ReactNode {
  const { t } = useTranslation();
  const other = partyOf(report, otherRole(report.myRole));
  if (!other?.verified) return null;
  const left = missingToSubmit(report)
    .filter(({ role }) => role === other.role)
    .map(({ part }) => t(`missing.${part}`));
  return (
    <Section title={t('report.otherDriver')}>
      <List>
        <Row
          leading={<RoleBadge role={other.role} />}
          title={other.fullName}
          detail={
            left.length > 0
              ? t('report.otherHasLeft', { parts: left.join(', ') })
              : t('report.otherConfirmed')
          }
        />
      </List>
    </Section>
  );
}
