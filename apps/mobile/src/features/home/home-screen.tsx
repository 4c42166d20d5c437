import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleUser from 'lucide-react-native/icons/circle-user';
import FileText from 'lucide-react-native/icons/file-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExpiredNotice } from '../../parts/account/expired-notice.tsx';
import { ReportCard } from '../../parts/report-card/report-card.tsx';
import { useReportList } from '../../parts/report-card/use-report-list.ts';
import { isUnfinished } from '../../reports/report-list.ts';
import { useSession } from '../../session/use-session.ts';
import { Band, HeaderButton, List, Row, Screen, Section, SPACE } from '../../ui/index.ts';
import { HomeNews } from './home-news.tsx';
import { JoinBanner } from './join-banner.tsx';
import { LicenceInvitation } from './licence-invitation.tsx';
import { LapsedCoverBanner, RenewalBanner } from './renewal-banner.tsx';
import { Tile } from './tile.tsx';
import { UnfinishedCard } from './unfinished-card.tsx';

const RECENT_REPORTS = 3;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSession();
  const reports = useReportList();
  const unfinished = reports.find(isUnfinished);
  const recent = reports.filter((report) => report !== unfinished).slice(0, RECENT_REPORTS);

  return (
    <Screen
      title={t('home.greeting', { name: account?.fullName.split(' ')[0] })}
      headerAction={
        <HeaderButton
          icon={CircleUser}
          label={t('home.profile')}
          onPress={() => router.push('/profile')}
        />
      }
      band={
        <Band>
          <LapsedCoverBanner />
          {unfinished && <UnfinishedCard report={unfinished} />}
          <Tile
            main
            icon={CarFront}
            title={t('home.newReport')}
            hint={t('home.newReportHint')}
            onPress={() => router.push('/start')}
          />
          <List>
            <Row
              icon={QrCode}
              title={t('join.title')}
              detail={unfinished ? undefined : t('home.joinHint')}
              onPress={() => router.push('/join')}
            />
          </List>
        </Band>
      }
    >
      <ExpiredNotice />
      <JoinBanner />
      <HomeNews reports={reports} />
      <View style={styles.tiles}>
        <Tile
          icon={ShieldCheck}
          title={t('home.policies')}
          hint={t('home.policiesHint')}
          onPress={() => router.push('/policies')}
        />
        <Tile
          icon={ScanSearch}
          title={t('home.damage')}
          hint={t('home.damageHint')}
          onPress={() => router.push('/damage')}
        />
      </View>
      <List>
        <Row
          icon={FileText}
          title={t('reports.title')}
          detail={reports.length === 0 ? t('reports.none') : undefined}
          onPress={() => router.push('/reports')}
        />
      </List>
      <RenewalBanner />
      <LicenceInvitation />
      {recent.length > 0 && (
        <Section title={t('home.recent')}>
          {recent.map((report) => (
            <ReportCard key={report.id} report={report} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
