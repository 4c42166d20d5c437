import { dayInIstanbul } from '@tutanak/domain';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PdfKind } from '../../api/api.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, FailureNotice, type ButtonProps } from '../../ui/index.ts';
import { useAction } from '../../ui/use-action.ts';
import { useEditor } from './use-report.ts';

export function SharePdfButton({
  pdf,
  kind,
}: {
  pdf: PdfKind;
  kind: ButtonProps['kind'];
}): ReactNode {
  const { t } = useTranslation();
  const { otherApps } = useDevice();
  const { api, syncLoop } = useSession();
  const { current } = useEditor();

  const share = useAction(async () => {
    // The server draws the PDF, so it must have the latest edits first.
    await syncLoop.run();
    const { id, scene } = shownReport(current());
    const bytes = await api.downloadPdf(id, pdf);
    const name = `${t(`pdf.${pdf}.file`)}-${dayInIstanbul(scene.occurredAt)}.pdf`;
    await otherApps.shareFile({ name, mimeType: 'application/pdf', bytes });
  });

  return (
    <>
      <FailureNotice failure={share.failure} />
      <Button
        kind={kind}
        icon={Share}
        label={t(`pdf.${pdf}.share`)}
        busy={share.busy}
        onPress={share.run}
      />
    </>
  );
}
