import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../../reports/entries.ts';
import { Icon, Inline, Text } from '../../ui/index.ts';

const LOOKS = {
  pending: { glyph: Clock, colour: 'warning' },
  uploading: { glyph: CloudUpload, colour: 'primary' },
  uploaded: { glyph: CircleCheck, colour: 'success' },
  failed: { glyph: CircleAlert, colour: 'danger' },
  left_out: { glyph: Smartphone, colour: 'muted' },
} as const;

export function nameOf(t: TFunction, { item, number }: Entry): string {
  return t(`media.name.${item.kind}`, { number });
}

export function statusOf(t: TFunction, { status, percentSent }: Entry): string {
  return percentSent === null
    ? t(`media.status.${status}`)
    : t('media.percent', { percent: percentSent });
}

export function MediaStatus({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { glyph, colour } = LOOKS[entry.status];
  return (
    <Inline gap="xs">
      <Icon glyph={glyph} colour={colour} size={14} />
      <Text variant="caption" colour={colour}>
        {statusOf(t, entry)}
      </Text>
    </Inline>
  );
}
