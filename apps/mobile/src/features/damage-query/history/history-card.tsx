import { formatMoney, subjectLabel, summariseDamage, type DamageQuery } from '@tutanak/domain';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAsk } from '../../../parts/use-ask.ts';
import { useSession } from '../../../session/use-session.ts';
import {
  Icon,
  IconButton,
  Inline,
  RADIUS,
  SPACE,
  Tag,
  Text,
  Touchable,
  useColours,
} from '../../../ui/index.ts';
import { QueryHeading } from '../query-heading.tsx';
import { useDamageWording } from '../use-damage-wording.ts';

export function HistoryCard({ query }: { query: DamageQuery }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const ask = useAsk();
  const { damageHistory } = useSession();
  const swipeable = useRef<SwipeableMethods>(null);
  const vehicle = subjectLabel(query);

  async function askToDelete(): Promise<void> {
    const question = t('damageHistory.delete', { returnObjects: true, vehicle });
    const agreed = await ask(question);
    if (agreed) damageHistory.delete(query.id);
    else swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      testID={vehicle}
      overshootRight={false}
      // A drag to the right is left to the swipe that goes back.
      dragOffsetFromLeft={Number.MAX_SAFE_INTEGER}
      onSwipeableOpen={askToDelete}
      containerStyle={styles.rounded}
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor: colours.danger }]}>
          <Icon glyph={Trash} colour="onDanger" />
        </View>
      )}
    >
      <View style={[styles.card, { backgroundColor: colours.card }]}>
        <Touchable onPress={() => router.push(`/damage/${query.id}`)} style={styles.open}>
          <QueryHeading query={query} />
          <Findings query={query} />
          {query.note !== '' && <Text>{query.note}</Text>}
        </Touchable>
        <View style={styles.delete}>
          <IconButton
            icon={Trash}
            label={t('damageHistory.deleteOne', { vehicle })}
            onPress={askToDelete}
          />
        </View>
      </View>
    </Swipeable>
  );
}

function Findings({ query }: { query: DamageQuery }): ReactNode {
  const { t } = useTranslation();
  const { words } = useDamageWording();
  const summary = summariseDamage(query.result);
  if (summary.noDamage && summary.neverInsured)
    return <Tag tone="warning" label={words.neverInsured} />;
  if (summary.noDamage) return <Tag tone="success" label={words.noDamage} />;

  const total = summary.totalKurus === null ? null : formatMoney(summary.totalKurus);
  return (
    <Inline wrap>
      {summary.heavyDamage && <Tag tone="danger" label={words.heavyEvent} />}
      <Tag
        tone="neutral"
        label={summary.eventCount > 0 ? `${words.eventCount}: ${summary.eventCount}` : words.parts}
      />
      {total !== null && (
        <Tag
          tone="neutral"
          label={summary.eventsWithoutAmount > 0 ? t('damageHistory.atLeast', { total }) : total}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS },
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  open: { flex: 1, gap: SPACE.sm, padding: SPACE.lg, paddingRight: 0 },
  delete: { margin: SPACE.xs },
  behind: { width: 96, alignItems: 'center', justifyContent: 'center' },
});
