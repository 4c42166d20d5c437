import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { policyPath } from '../../parts/policies/policy-path.ts';
import { Card, Column, Icon, Inline, Plate, Text, Touchable } from '../../ui/index.ts';
import { PolicyTerm, type PolicyInList } from './policy-term.tsx';

export function PolicyCard({ policy, policies }: PolicyInList): ReactNode {
  const { t } = useTranslation();
  const { insurerName, policyNo, vehicle } = policy;
  return (
    <Touchable onPress={() => router.push(policyPath(policy))}>
      <Card>
        <Inline>
          <Column gap="xs" fill>
            <Text variant="strong">{insurerName}</Text>
            <Text variant="caption" colour="muted">
              {t('policies.shortNumber', { policyNo })}
            </Text>
          </Column>
          <Icon glyph={ChevronRight} colour="muted" size={20} />
        </Inline>
        {vehicle && (
          <Inline wrap>
            <Plate plate={vehicle.plate} />
            <Text variant="caption" colour="muted">
              {vehicle.make} {vehicle.model}
            </Text>
          </Inline>
        )}
        <PolicyTerm policy={policy} policies={policies} />
      </Card>
    </Touchable>
  );
}
