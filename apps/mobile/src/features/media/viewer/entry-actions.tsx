import { freeSlots, isDocument, isOpen, removalRefusal } from '@tutanak/domain';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Failure } from '../../../api/failure.ts';
import { nameOf } from '../../../parts/media/media-status.tsx';
import { Thumbnail } from '../../../parts/media/thumbnail.tsx';
import { useEntries } from '../../../parts/media/use-entries.ts';
import { useDocument, useReport } from '../../../parts/report/use-report.ts';
import { useAction } from '../../../parts/use-action.ts';
import { isLent } from '../../../reports/document.ts';
import { isInReport, mayRemove, type Entry } from '../../../reports/entries.ts';
import { useDevice } from '../../../session/runtime.ts';
import { Button, FailureNotice, Inline, Notice, Text, Touchable } from '../../../ui/index.ts';
import { useMediaActions } from '../use-media-actions.ts';

export function EntryActions({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { retry, drop, erase } = useMediaActions();
  const report = useReport();
  const { files, otherApps } = useDevice();
  const lent = useDocument(isLent);
  const { kind, role } = entry.item;
  const isOwn = role === report.myRole;
  const isRemovable = useDocument((document) => mayRemove(document, entry));
  const mayRetake = isDocument(kind) && isOpen(report) && (lent || isRemovable);

  const share = useAction(async (path: string) => {
    const uri = await files.uriOf(path);
    if (!uri) throw new Failure('media_damaged');
    await otherApps.shareKeptFile(uri, kind === 'video' ? 'video/mp4' : 'image/jpeg');
  });
  const isAwaited = isInReport(entry) && entry.status !== 'uploaded';

  async function leaveAfter(action: Promise<boolean>): Promise<void> {
    if (await action) router.back();
  }

  return (
    <>
      {isAwaited && <FailureNotice failure={entry.failure} onRetry={() => retry(entry)} />}
      {!isInReport(entry) && isOwn && isOpen(report) && <WayIn entry={entry} />}
      {mayRetake && (
        <Button
          kind="secondary"
          icon={Camera}
          label={t('documents.retake')}
          onPress={() => router.replace(`/reports/${report.id}/camera?kind=${kind}`)}
        />
      )}
      <FailureNotice failure={share.failure} />
      {entry.path !== null && isOwn && !lent && (
        <Button
          kind="plain"
          icon={Share}
          label={t('media.share')}
          onPress={() => entry.path && share.run(entry.path)}
        />
      )}
      {isRemovable && isAwaited && (
        <Button
          kind="secondary"
          label={t('media.drop.action')}
          onPress={() => leaveAfter(drop(entry))}
        />
      )}
      {isRemovable && isOwn && (
        <Button
          kind="plainDanger"
          icon={Trash}
          label={t('media.delete.action')}
          onPress={() => leaveAfter(erase(entry))}
        />
      )}
    </>
  );
}

/** A file that was left out takes a free slot, or that of another file from this phone. */
function WayIn({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { retry, swap } = useMediaActions();
  const report = useReport();
  const { kind } = entry.item;
  const replaceable = useEntries()
    .filter(isInReport)
    .filter(
      ({ item, path }) => item.kind === kind && path !== null && !removalRefusal(report, item),
    );

  function bringIn(replaced?: Entry): void {
    if (replaced) swap(entry, replaced);
    else retry(entry);
    router.back();
  }

  if (freeSlots(report.media, kind, report.myRole) > 0)
    return <Button label={t('media.offer')} onPress={() => bringIn()} />;
  if (replaceable.length === 0) return <Notice tone="info" text={t('media.noSwap')} />;
  return (
    <>
      <Text variant="caption">{t('media.swapHint')}</Text>
      <Inline wrap>
        {replaceable.map((other) => (
          <Touchable
            key={other.item.id}
            aria-label={t('media.swapFor', { name: nameOf(t, other) })}
            onPress={() => bringIn(other)}
            style={styles.choice}
          >
            <Thumbnail entry={other} />
          </Touchable>
        ))}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ choice: { width: 64 } });
