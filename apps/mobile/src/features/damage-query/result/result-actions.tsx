import { useMutation } from '@tanstack/react-query';
import type { DamageQuery } from '@tutanak/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../../parts/use-action.ts';
import { useCurrentFailure } from '../../../parts/use-current-failure.ts';
import { useDevice } from '../../../session/runtime.ts';
import { useSession } from '../../../session/use-session.ts';
import { Button, FailureNotice, Notice, showGoodNews, SPACE } from '../../../ui/index.ts';
import { useDamageWording } from '../use-damage-wording.ts';

export function ResultActions({ query }: { query: DamageQuery }): ReactNode {
  const { t } = useTranslation();
  const { language } = useDamageWording();
  const { otherApps } = useDevice();
  const { api, damageHistory, syncLoop } = useSession();

  async function sharePdf(): Promise<void> {
    // The server makes the PDF, so it must first have a result that was saved with no signal.
    if (damageHistory.hasUnsentChanges()) await syncLoop.run();
    const bytes = await api.downloadDamagePdf(query.id, language);
    const name = `${t('damageResult.file')}-${query.inputValue}.pdf`;
    await otherApps.shareFile({ name, mimeType: 'application/pdf', bytes });
  }
  const share = useMutation({ mutationFn: sharePdf });
  const shareFailure = useCurrentFailure(share);

  const save = useAction(async () => {
    if (shareFailure) share.reset();
    damageHistory.save(query);
    showGoodNews(t('damageResult.savedNews'));
  });

  return (
    <>
      {shareFailure === 'not_found' && !query.saved ? (
        <Notice tone="warning" text={t('damageResult.saveToShare')} />
      ) : (
        <FailureNotice failure={shareFailure ?? save.failure} />
      )}
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button
            kind="secondary"
            icon={Share}
            label={t('damageResult.share')}
            busy={share.isPending}
            onPress={() => share.mutate()}
          />
        </View>
        <View style={styles.button}>
          <Button
            icon={query.saved ? Check : Bookmark}
            label={t(query.saved ? 'damageResult.saved' : 'common.save')}
            disabled={query.saved}
            busy={save.busy}
            onPress={save.run}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Side by side, until large text needs a line for each.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
