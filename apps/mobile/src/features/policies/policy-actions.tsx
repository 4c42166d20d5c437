import { formatPhone, type Policy } from '@tutanak/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share-2';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenOrCopy } from '../../parts/use-open-or-copy.ts';
import { useDevice } from '../../session/runtime.ts';
import { Button, List, Row, type ButtonProps } from '../../ui/index.ts';
import { policyAsText } from './policy-as-text.ts';

export function PolicyActions({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation();
  const { otherApps } = useDevice();
  const open = useOpenOrCopy();
  const { claimsPhone, towPhone, vehicle } = policy;
  return (
    <List>
      {claimsPhone && (
        <Row
          icon={Phone}
          title={t('policies.callClaims')}
          detail={formatPhone(claimsPhone)}
          onPress={() => open(`tel:${claimsPhone}`)}
        />
      )}
      {vehicle && towPhone && (
        <Row
          icon={Truck}
          title={t('policies.callTow')}
          detail={formatPhone(towPhone)}
          onPress={() => open(`tel:${towPhone}`)}
        />
      )}
      <Row
        icon={Share}
        title={t('policies.share')}
        onPress={() => otherApps.shareText(policyAsText(t, policy))}
      />
    </List>
  );
}

export function RenewButton({ url, kind }: { url: string; kind?: ButtonProps['kind'] }): ReactNode {
  const { t } = useTranslation();
  const open = useOpenOrCopy();
  return (
    <Button kind={kind} icon={ExternalLink} label={t('policies.renew')} onPress={() => open(url)} />
  );
}
