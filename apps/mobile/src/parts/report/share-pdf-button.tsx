import { dayInIstanbul } from '@tutanak/domain';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PdfKind } from '../../api/api.ts';
import { fetchPdf } from '../../reports/commands/media.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { waitingIn } from '../../reports/waiting.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, FailureNotice, type ButtonProps } from '../../ui/index.ts';
import { useAction } from '../use-action.ts';
import { useDocument, useEditor } from './use-report.ts';

interface SharePdfButtonProps {
  pdf: PdfKind;
  kind: ButtonProps['kind'];
}

export function SharePdfButton({ pdf, kind }: SharePdfButtonProps): ReactNode {
  const { t } = useTranslation();
  const { otherApps } = useDevice();
  const session = useSession();
  const { current } = useEditor();
  const photosLeft = useDocument(
    (document) =>
      waitingIn(document).uploads.filter(({ declaration }) => declaration.kind !== 'video').length,
  );

  const share = useAction(async () => {
    const { id, scene } = shownReport(current());
    const bytes = await fetchPdf(session, id, pdf);
    const name = `${t(`pdf.${pdf}.file`)}-${dayInIstanbul(scene.occurredAt)}.pdf`;
    await otherApps.shareFile({ name, mimeType: 'application/pdf', bytes });
  });

  return (
    <>
      <FailureNotice failure={share.failure} />
      <Button
        kind={kind}
        icon={Share}
        label={
          share.busy && photosLeft > 0 ? t('pdf.uploading', { photosLeft }) : t(`pdf.${pdf}.share`)
        }
        busy={share.busy}
        onPress={share.run}
      />
    </>
  );
}
