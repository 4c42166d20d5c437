import { DOCUMENT_KINDS, type DocumentKind } from '@tutanak/domain';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument, useReportId } from '../../parts/report/use-report.ts';
import { isLent } from '../../reports/document.ts';
import { entriesOf, isInReport, mayView } from '../../reports/entries.ts';
import { Icon, List, Row, Section } from '../../ui/index.ts';

export function DocumentPhotos(): ReactNode {
  const { t } = useTranslation();
  const lent = useDocument(isLent);
  return (
    <Section title={t('documents.title')} hint={t(lent ? 'documents.guestHint' : 'documents.hint')}>
      <List>
        {DOCUMENT_KINDS.map((kind) => (
          <DocumentRow key={kind} kind={kind} />
        ))}
      </List>
    </Section>
  );
}

function DocumentRow({ kind }: { kind: DocumentKind }): ReactNode {
  const { t } = useTranslation();
  const reportId = useReportId();
  const mediaId = useDocument(
    (document) =>
      entriesOf(document)
        .filter(isInReport)
        .find(({ item }) => item.kind === kind)?.item.id,
  );

  const opens = useDocument((document) => mayView(document, kind));
  const camera = `/reports/${reportId}/camera?kind=${kind}`;

  if (!mediaId)
    return (
      <Row icon={Camera} title={t(`documents.add.${kind}`)} onPress={() => router.push(camera)} />
    );
  return (
    <Row
      leading={<Icon glyph={CircleCheck} colour="success" />}
      title={t(`media.name.${kind}`)}
      detail={t('documents.added')}
      onPress={() => router.push(opens ? `/reports/${reportId}/media/${mediaId}` : camera)}
    />
  );
}
