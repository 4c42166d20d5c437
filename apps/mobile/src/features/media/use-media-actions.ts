import { useTranslation } from 'react-i18next';
import { useReportId } from '../../parts/report/use-report.ts';
import { useAsk } from '../../parts/use-ask.ts';
import { deleteFile, dropFile, retryFile, swapFile } from '../../reports/commands/media.ts';
import type { Entry } from '../../reports/entries.ts';
import { useSession } from '../../session/use-session.ts';

interface MediaActions {
  /** Sends a file that failed or was left out. */
  retry(entry: Entry): void;
  swap(entry: Entry, replaced: Entry): void;
  /** These two ask first, and say whether the driver agreed. */
  drop(entry: Entry): Promise<boolean>;
  erase(entry: Entry): Promise<boolean>;
}

export function useMediaActions(): MediaActions {
  const { t } = useTranslation();
  const session = useSession();
  const ask = useAsk();
  const id = useReportId();

  return {
    retry: (entry) => retryFile(session, id, entry),
    swap: (entry, replaced) => swapFile(session, id, entry, replaced),
    async drop(entry) {
      const agreed = await ask(t('media.drop', { returnObjects: true }));
      if (agreed) dropFile(session, id, entry);
      return agreed;
    },
    async erase(entry) {
      const agreed = await ask(t('media.delete', { returnObjects: true }));
      if (agreed) deleteFile(session, id, entry);
      return agreed;
    },
  };
}
