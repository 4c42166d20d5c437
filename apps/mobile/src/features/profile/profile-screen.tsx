import { LANGUAGES } from '@tutanak/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpiredNotice } from '../../parts/account/expired-notice.tsx';
import { useSession } from '../../session/use-session.ts';
import { Band, Choice, Column, List, Row, Screen, Section, Text } from '../../ui/index.ts';
import { MyDataSection } from './my-data-section.tsx';
import { SignOutButton } from './sign-out-button.tsx';
import { SupportSection } from './support-section.tsx';
import { useProfile } from './use-profile.ts';

// Each in its own tongue, for whoever cannot read the present one.
const LANGUAGE_NAMES = { tr: 'Türkçe', en: 'English' };

export function ProfileScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { account } = useSession();
  const { data: profile } = useProfile();
  return (
    <Screen
      title={t('home.profile')}
      band={
        <Band>
          <Column gap="xs">
            <Text variant="title" colour="onBand">
              {account?.fullName}
            </Text>
            <Text colour="onBandMuted">{t('profile.identity', { number: account?.maskedId })}</Text>
          </Column>
        </Band>
      }
    >
      <ExpiredNotice />
      <List>
        <Row
          icon={IdCard}
          title={t('licence.title')}
          detail={t('profile.licenceHint')}
          onPress={() => router.push('/licence')}
        />
        <Row
          icon={Mail}
          title={t('email.title')}
          detail={profile?.email ?? t('profile.emailHint')}
          onPress={() => router.push('/profile/email')}
        />
        <Row
          icon={Bell}
          title={t('notifications.title')}
          detail={t('profile.notificationsHint')}
          onPress={() => router.push('/profile/notifications')}
        />
      </List>
      <SupportSection />
      <Section title={t('profile.language')}>
        <List>
          {LANGUAGES.map((language) => (
            <Choice
              key={language}
              role="radio"
              label={LANGUAGE_NAMES[language]}
              checked={i18n.language === language}
              onPress={() => i18n.changeLanguage(language)}
            />
          ))}
        </List>
      </Section>
      <MyDataSection />
      <SignOutButton />
    </Screen>
  );
}
