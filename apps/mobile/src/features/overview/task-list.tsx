import { missingToSubmit, otherRole, partyOf } from '@tutanak/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openStep } from '../../parts/report/navigation.ts';
import { SharePdfButton } from '../../parts/report/share-pdf-button.tsx';
import { useDocument } from '../../parts/report/use-report.ts';
import { isSignedOutDraft } from '../../reports/document.ts';
import { shownReport, type ShownReport } from '../../reports/shown-report.ts';
import { isDone, isOwnRecord, stepsOf } from '../../reports/steps.ts';
import { Fold, Icon, List, RoleBadge, Row, SPACE } from '../../ui/index.ts';

export function TaskList(): ReactNode {
  const { t } = useTranslation();
  const document = useDocument((whole) => whole);
  const report = shownReport(document);
  const steps = stepsOf(document);
  const done = steps.filter((step) => isDone(document, step));

  return (
    <>
      <OtherDriver report={report} />
      <Fold
        title={t('report.yourSteps')}
        summary={t('report.stillToDo', {
          parts: steps
            .filter((step) => !done.includes(step))
            .map((step) => t(`step.${step}`))
            .join(', '),
        })}
      >
        <View style={{ margin: -SPACE.lg }}>
          {steps.map((step) => (
            <Row
              key={step}
              leading={
                done.includes(step) ? (
                  <Icon glyph={CircleCheck} colour="success" />
                ) : (
                  <Icon glyph={CircleDashed} colour="outline" />
                )
              }
              title={t(`step.${step}`)}
              detail={done.includes(step) ? undefined : t('report.toDo')}
              onPress={() => openStep(report.id, step)}
            />
          ))}
        </View>
        {!isSignedOutDraft(document) && !isOwnRecord(document) && (
          <SharePdfButton pdf="report" kind="plain" />
        )}
      </Fold>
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
    <List>
      <Row
        leading={<RoleBadge role={other.role} />}
        title={other.fullName}
        detail={
          left.length > 0
            ? t('report.stillToDo', { parts: left.join(', ') })
            : t('report.otherConfirmed')
        }
      />
    </List>
  );
}
