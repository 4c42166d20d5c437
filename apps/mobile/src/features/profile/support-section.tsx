import { formatPhone } from '@tutanak/domain';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf } from '../../api/failure.ts';
import { useServiceInfo } from '../../parts/account/use-service-info.ts';
import { useOpenOrCopy } from '../../parts/use-open-or-copy.ts';
import { FailureNotice, List, Loading, Row, Section } from '../../ui/index.ts';

export function SupportSection(): ReactNode {
  const { t } = useTranslation();
  const open = useOpenOrCopy();
  const { data: info, error, refetch } = useServiceInfo();
  const failure = !info && error ? failureCodeOf(error) : null;

  return (
    <Section title={t('support.title')}>
      <FailureNotice failure={failure} onRetry={() => void refetch()} />
      {!info && !failure && <Loading />}
      {info && (
        <List>
          <Row
            icon={Phone}
            title={t('support.call')}
            detail={t('support.always', { phone: formatPhone(info.support.phone) })}
            onPress={() => open(`tel:${info.support.phone}`)}
          />
          <Row
            icon={Send}
            title={t('support.write')}
            detail={info.support.email}
            onPress={() => open(`mailto:${info.support.email}`)}
          />
        </List>
      )}
    </Section>
  );
}
