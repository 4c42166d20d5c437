import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Step } from '../../reports/steps.ts';
import { Button, MIN_TARGET, SPACE, Text } from '../../ui/index.ts';
import { changeStep } from '../report/navigation.ts';
import { useReportId } from '../report/use-report.ts';

interface ReviewPartProps {
  step: Step;
  editable: boolean;
  children: ReactNode;
}

/** What one step put into the report, as a row of a `List`, with the way to change it. */
export function ReviewPart({ step, editable, children }: ReviewPartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.part}>
      <View style={styles.top}>
        <Text variant="strong" role="heading">
          {t(`step.${step}`)}
        </Text>
        {editable && <ChangeButton step={step} />}
      </View>
      {children}
    </View>
  );
}

export function ChangeButton({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation();
  const reportId = useReportId();
  return (
    // The target keeps its size, and takes no more room than a line of text.
    <View style={{ marginVertical: -SPACE.sm }}>
      <Button
        kind="plain"
        label={t('common.change')}
        spokenLabel={`${t('common.change')}: ${t(`step.${step}`)}`}
        onPress={() => changeStep(reportId, step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    minHeight: MIN_TARGET,
  },
});
