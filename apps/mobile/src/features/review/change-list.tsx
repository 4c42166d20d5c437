import {
  partyOf,
  sketchDrawing,
  type ContentChange,
  type ReportContent,
  type Role,
} from '@tutanak/domain';
import type { i18n as I18n } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sceneFact, sectionFact } from '../../parts/reading/facts.ts';
import { SketchPicture } from '../../parts/reading/sketch-picture.tsx';
import { useDocument } from '../../parts/report/use-report.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { changesSinceAgreeing, lastAgreed } from '../../reports/since-agreeing.ts';
import {
  Card,
  Column,
  Facts,
  Inline,
  List,
  RoleBadge,
  Section,
  Text,
  type Fact,
} from '../../ui/index.ts';

const MOMENTS = ['before', 'now'] as const;
type Versions = Record<(typeof MOMENTS)[number], ReportContent>;

/** A driver who has confirmed or signed before needs to read only this again. */
export function ChangeList(): ReactNode {
  const { t } = useTranslation();
  const document = useDocument((whole) => whole);
  const changes = changesSinceAgreeing(document);
  const agreed = lastAgreed(document);
  if (!agreed || changes.length === 0) return null;
  const versions = { before: agreed.content, now: shownReport(document) };
  return (
    <Section title={t(`changes.since.${agreed.by}`)} hint={t('changes.hint')}>
      <List>
        {changes.map((change) => (
          <ChangeRow key={JSON.stringify(change)} change={change} versions={versions} />
        ))}
      </List>
    </Section>
  );
}

function ChangeRow({ change, versions }: { change: ContentChange; versions: Versions }): ReactNode {
  const { t, i18n } = useTranslation();
  if (change.part === 'sketch') {
    return (
      <Changed title={t('step.sketch')}>
        <Inline>
          {MOMENTS.map((moment) => (
            <Column key={moment} gap="xs" fill>
              <Text variant="caption" colour="muted">
                {t(`changes.${moment}`)}
              </Text>
              <SketchPicture
                drawing={sketchDrawing(versions[moment])}
                label={t(`layout.${versions[moment].scene.layout}`)}
              />
            </Column>
          ))}
        </Inline>
      </Changed>
    );
  }
  if (change.part === 'media') {
    const counts = (['added', 'removed'] as const).filter((way) => change[way] > 0);
    return (
      <Changed title={t(`changes.${change.kind}`)} role={change.role}>
        <Facts
          facts={counts.map((way) => ({ label: t(`changes.${way}`), value: String(change[way]) }))}
        />
      </Changed>
    );
  }
  return (
    <Changed
      title={factIn(i18n, versions.now, change).label}
      role={change.part === 'scene' ? undefined : change.role}
    >
      {MOMENTS.map((moment) => (
        <View key={moment} accessible>
          <Text variant="caption" colour="muted">
            {t(`changes.${moment}`)}
          </Text>
          <Text variant={moment === 'now' ? 'strong' : 'body'}>
            {factIn(i18n, versions[moment], change).value || t('changes.empty')}
          </Text>
        </View>
      ))}
    </Changed>
  );
}

function factIn(
  i18n: I18n,
  content: ReportContent,
  change: Exclude<ContentChange, { part: 'sketch' | 'media' }>,
): Fact {
  if (change.part === 'scene') return sceneFact(i18n, content.scene, change.entry);
  const party = partyOf(content, change.role);
  if (party && change.part === 'section') return sectionFact(i18n, party.section, change.entry);
  return {
    label: i18n.t('common.driver', { role: change.role }),
    value: party ? `${party.fullName} (${party.maskedId})` : '',
  };
}

function Changed({
  title,
  role,
  children,
}: {
  title: string;
  role?: Role;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Inline gap="md">
        {role && <RoleBadge role={role} />}
        <Text variant="strong">{title}</Text>
      </Inline>
      {children}
    </Card>
  );
}
