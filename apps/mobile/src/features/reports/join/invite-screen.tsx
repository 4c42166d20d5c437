import { formatInstant, joinLink, partyOf, type Invite } from '@tutanak/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../runtime.ts';
import { Button, Card, EmptyState, QrCode, Screen, Section, Text } from '../../../ui/index.ts';
import { useContinue } from '../steps/navigation.ts';
import { SyncNotice } from '../sync/sync-notice.tsx';
import { useReport, useReportId } from '../use-report.ts';
import { withReport } from '../with-report.tsx';

export const InviteScreen = withReport(InviteStep, { editing: true });

function InviteStep(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const goOn = useContinue('invite');
  const joined = partyOf(report, 'B');
  return (
    <Screen
      title={t('step.invite')}
      footer={<Button label={t('common.continue')} onPress={goOn} />}
    >
      <SyncNotice />
      {joined && (
        <EmptyState
          tone="success"
          icon={UserCheck}
          title={t('invite.joined', { name: joined.fullName })}
          text={joined.maskedId}
        />
      )}
      {!joined && report.invite && <InviteCode invite={report.invite} />}
    </Screen>
  );
}

function InviteCode({ invite: { code, expiresAt } }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const link = joinLink(useRuntime().apiUrl, useReportId(), code);
  return (
    <Section title={t('invite.heading')} hint={t('invite.hint')}>
      <Card>
        <QrCode text={link} label={t('invite.qr')} />
        <Text
          variant="display"
          centred
          selectable
          aria-label={t('invite.spokenCode', { code: Array.from(code).join(' ') })}
          maxFontSizeMultiplier={1.3}
          style={{ letterSpacing: 6 }}
        >
          {code}
        </Text>
        <Text variant="caption" colour="muted" centred>
          {t('invite.validUntil', { time: formatInstant(expiresAt) })}
        </Text>
      </Card>
    </Section>
  );
}
