import { formatPhone, insurerRefOf, otherRole, partyOf } from '@tutanak/domain';
import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../parts/report/use-report.ts';
import { useOpenOrCopy } from '../../parts/use-open-or-copy.ts';
import { useDevice } from '../../session/runtime.ts';
import { List, Row, Section, showGoodNews, type Glyph } from '../../ui/index.ts';
import { useOwnCover } from './use-own-cover.ts';

/** Whom to call and what to have ready, once the report has gone. */
export function WhatToDo(): ReactNode {
  const { t } = useTranslation();
  const { otherApps } = useDevice();
  const report = useReport();
  const { traffic, comprehensive } = useOwnCover();
  const { outcome, myRole } = report;
  const other = partyOf(report, otherRole(myRole));
  if (!other) return null;

  const phones = ('phones' in outcome && outcome.phones) || {};
  const ownPhones = { ...phones[myRole], ...traffic, ...comprehensive };
  const othersShare =
    outcome.kind === 'decided' ? outcome.verdict.faultShares?.[other.role] : undefined;
  const otherPays = othersShare !== undefined && othersShare > 0;
  const reference = insurerRefOf(report);

  async function copyReference(text: string): Promise<void> {
    await otherApps.copy(text);
    showGoodNews(t('common.copied', { address: text }));
  }

  return (
    <Section title={t('toDo.title')}>
      <List>
        {otherPays && (
          <CallRow
            icon={ShieldCheck}
            title={t('toDo.callOthersInsurer')}
            whom={other.section.insurerName}
            phone={phones[other.role]?.claimsPhone}
          />
        )}
        {othersShare !== 100 && comprehensive && (
          <CallRow
            icon={ShieldCheck}
            title={t('toDo.callKasko')}
            whom={comprehensive.insurerName}
            phone={comprehensive.claimsPhone}
          />
        )}
        {ownPhones.towPhone && (
          <CallRow icon={Truck} title={t('policies.callTow')} phone={ownPhones.towPhone} />
        )}
        {other.section.phone !== '' && (
          <CallRow
            icon={Phone}
            title={t('toDo.callOther')}
            whom={other.fullName}
            phone={other.section.phone}
          />
        )}
        {reference !== null && (
          <Row
            icon={Copy}
            title={t('toDo.copyReference')}
            detail={reference}
            onPress={() => copyReference(reference)}
          />
        )}
        <Row icon={Wrench} title={t('toDo.garage')} detail={t('toDo.garageHint')} />
        {otherPays && (
          <Row
            icon={TrendingDown}
            title={t('toDo.lossInValue')}
            detail={t('toDo.lossInValueHint')}
          />
        )}
      </List>
    </Section>
  );
}

interface CallRowProps {
  icon: Glyph;
  title: string;
  whom?: string;
  phone: string | undefined;
}

function CallRow({ icon, title, whom, phone }: CallRowProps): ReactNode {
  const { t } = useTranslation();
  const open = useOpenOrCopy();
  const detail = [whom, phone ? formatPhone(phone) : t('toDo.noNumber')].filter(Boolean).join('\n');
  return (
    <Row
      icon={icon}
      title={title}
      detail={detail}
      onPress={phone ? () => open(`tel:${phone}`) : undefined}
    />
  );
}
