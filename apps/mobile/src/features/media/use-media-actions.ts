import { useTranslation } from 'react-i18next';
import { newId } from '../../device/new-id.ts';
import { useEditor } from '../../parts/report/use-report.ts';
import { useAsk } from '../../parts/use-ask.ts';
import { isInReport, type Entry } from '../../reports/entries.ts';
import {
  withMediaDeleted,
  withMediaDropped,
  withMediaOffered,
  withTransfer,
} from '../../reports/own-media.ts';
import { useDevice } from '../../session/runtime.ts';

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
  const device = useDevice();
  const ask = useAsk();
  const { edit } = useEditor();

  return {
    retry(entry) {
      edit((document) =>
        isInReport(entry)
          ? withTransfer(document, entry.item.id, { kind: 'sending', upload: null })
          : withMediaOffered(document, entry.item.id, newId(device)),
      );
    },
    swap({ item }, replaced) {
      edit((document) =>
        withMediaOffered(withMediaDropped(document, replaced.item.id), item.id, newId(device)),
      );
    },
    async drop({ item }) {
      if (!(await ask(t('media.drop', { returnObjects: true })))) return false;
      edit((document) => withMediaDropped(document, item.id));
      return true;
    },
    async erase({ item, path }) {
      if (!(await ask(t('media.delete', { returnObjects: true })))) return false;
      edit((document) => withMediaDeleted(document, item.id));
      if (path !== null) device.files.erase(path);
      return true;
    },
  };
}
