import { ROLE_COLOURS, type Role } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { TYPE } from './theme.ts';

export function RoleBadge({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  const { fill, onFill } = ROLE_COLOURS[role];
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.driver', { role })}
      style={[styles.badge, { backgroundColor: fill }]}
    >
      <Text allowFontScaling={false} style={[styles.letter, { color: onFill }]}>
        {role}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  letter: { fontFamily: TYPE.heading.fontFamily, fontSize: 15 },
});
