import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { SPACE } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface RowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Stands where the icon would. */
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
}

export const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.md,
  minHeight: 56,
  paddingHorizontal: SPACE.lg,
  paddingVertical: SPACE.md,
};

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  danger,
  onPress,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon glyph={icon} colour={danger ? 'danger' : 'primary'} /> : leading}
      <View style={{ flex: 1 }}>
        <Text variant={onPress || detail ? 'strong' : 'body'} colour={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" colour="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={ROW_STYLE}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={ROW_STYLE}>
      {content}
      <Icon glyph={ChevronRight} colour="muted" size={20} />
    </Touchable>
  );
}
