import { formatInstant, isLive, joinLink } from '@tutanak/domain';
import Share from 'lucide-react-native/icons/share-2';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument, useReport, useReportId } from '../../parts/report/use-report.ts';
import { useAction } from '../../parts/use-action.ts';
import { useFullBrightness, useKeepAwake } from '../../parts/use-display.ts';
import { useNow } from '../../parts/use-now.ts';
import { renewInvite } from '../../reports/commands/start.ts';
import { heldReport } from '../../reports/document.ts';
import { useRuntime } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Card, EmptyState, FailureNotice, QrCode, Section, Text } from '../../ui/index.ts';

export function InviteCode(): ReactNode {
  const { t } = useTranslation();
  const { apiUrl, device } = useRuntime();
  const { id, invite } = useReport();
  const now = useNow();
  const isOnServer = useDocument((document) => heldReport(document) !== null);
  useKeepAwake();
  useFullBrightness();
  if (!invite || !isLive(invite, now)) return <Expired />;

  const { code, expiresAt } = invite;
  const link = joinLink(apiUrl, id, code);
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
          {isOnServer
            ? t('invite.validUntil', { time: formatInstant(expiresAt) })
            : t('invite.notOnlineYet')}
        </Text>
        <Button
          kind="secondary"
          icon={Share}
          label={t('invite.sendLink')}
          onPress={() => device.otherApps.shareText(t('invite.message', { link, code }))}
        />
      </Card>
    </Section>
  );
}

function Expired(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const id = useReportId();
  const renew = useAction(() => renewInvite(session, id));
  return (
    <>
      <EmptyState tone="warning" icon={TimerOff} title={t('invite.expired')} />
      <FailureNotice failure={renew.failure} />
      <Button kind="secondary" label={t('invite.renew')} busy={renew.busy} onPress={renew.run} />
    </>
  );
}
