import { decodedLabel, pastedNumber, type DecodedChassis } from '@tutanak/domain';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Facts,
  FailureNotice,
  List,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  TextField,
  useAnnouncement,
} from '../../../ui/index.ts';
import { useQueryForm } from './use-query-form.ts';

const MAIN_BUTTON = {
  typing: 'damageQuery.run',
  refused: 'damageQuery.run',
  answered: 'damageQuery.run',
  doubted: 'damageQuery.numberIsRight',
  confirming: 'damageQuery.confirm',
} as const;

export function QueryScreen(): ReactNode {
  const { t } = useTranslation();
  const { typed, step, busy, failure, type, proceed } = useQueryForm();
  // With large text the hints would push the vehicle that is to be confirmed off the screen.
  const showsHints = step.kind !== 'confirming';

  function fault(): string | null {
    if (step.kind === 'doubted') return t('damageQuery.doubted');
    if (step.kind !== 'refused') return null;
    if (step.reason !== 'length') return t(`mistake.${step.reason}`);
    return `${t('mistake.length')} ${t('damageQuery.typedLength', { length: pastedNumber(typed).length })}`;
  }

  return (
    <Screen
      title={t('home.damage')}
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button label={t(MAIN_BUTTON[step.kind])} busy={busy} onPress={proceed} />
        </>
      }
    >
      <Section
        title={t('damageQuery.headline')}
        hint={showsHints ? t('damageQuery.explanation') : undefined}
      >
        <TextField
          label={t('damageQuery.field')}
          hint={showsHints ? t('damageQuery.fieldHint') : undefined}
          value={typed}
          onChangeText={type}
          error={fault()}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          onSubmitEditing={proceed}
          style={styles.number}
        />
      </Section>
      {step.kind === 'confirming' ? (
        <DecodedVehicle decoded={step.decoded} />
      ) : (
        <Notice tone="neutral" text={t('damageQuery.chassisAdvice')} />
      )}
      <List>
        <Row
          icon={Bookmark}
          title={t('damageHistory.title')}
          detail={t('damageHistory.hint')}
          onPress={() => router.push('/damage/history')}
        />
      </List>
    </Screen>
  );
}

function DecodedVehicle({ decoded }: { decoded: DecodedChassis }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(`${t('damageQuery.isThisIt')} ${decodedLabel(decoded)}`);
  return (
    <Card fill="primaryTint">
      <Text variant="heading">{t('damageQuery.isThisIt')}</Text>
      <Facts
        facts={[
          { label: t('field.make'), value: decoded.make ?? '' },
          { label: t('field.model'), value: decoded.model ?? '' },
          { label: t('common.modelYear'), value: String(decoded.year ?? '') },
        ]}
      />
      <Text variant="caption" colour="muted">
        {t('damageQuery.ifNot')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { fontSize: 20, letterSpacing: 1 },
});
