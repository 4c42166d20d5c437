import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FailureCode } from '../api/failure.ts';
import { Icon, type Glyph } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, SPACE, TONES, useColours, type Tone } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useAnnouncement } from './use-announcement.ts';

const GLYPHS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  text: string;
  title?: string;
  icon?: Glyph;
  /** Makes the whole notice a button. */
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, text, title, icon = GLYPHS[tone], action }: NoticeProps): ReactNode {
  const colours = useColours();
  const { ink, fill } = TONES[tone];
  useAnnouncement(tone === 'danger' ? (title ?? text) : null);

  const style = [styles.notice, { backgroundColor: colours[fill] }];
  const content = (
    <>
      <Icon glyph={icon} colour={ink} size={20} />
      <Column gap="xs" fill>
        {title !== undefined && (
          <Text variant="strong" colour={ink}>
            {title}
          </Text>
        )}
        <Text variant="caption">{text}</Text>
        {action && (
          <Text variant="label" colour={ink} style={styles.action}>
            {action.label}
          </Text>
        )}
      </Column>
    </>
  );
  if (!action)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  );
}

export function FailureNotice({
  failure,
  onRetry,
}: {
  failure: FailureCode | null;
  onRetry?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!failure) return null;
  // Only a new sign-in mends a keychain that came over from another phone without its key.
  const needsSignIn = failure === 'unauthenticated' || (failure === 'keychain_failed' && !onRetry);
  const signIn = { label: t('auth.signInAgain'), onPress: () => router.push('/welcome') };
  const retry = onRetry && { label: t('common.retry'), onPress: onRetry };
  return (
    <Notice tone="danger" text={t(`failure.${failure}`)} action={needsSignIn ? signIn : retry} />
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS },
  action: { textDecorationLine: 'underline' },
});
