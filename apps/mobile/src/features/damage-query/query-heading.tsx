import { decodedLabel, formatInstant, type DamageQuery } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { Column, Plate, Text } from '../../ui/index.ts';
import { useDamageWording } from './use-damage-wording.ts';

/** Which vehicle was asked about, and when. */
export function QueryHeading({
  query,
  onBand,
}: {
  query: DamageQuery;
  onBand?: boolean;
}): ReactNode {
  const { words } = useDamageWording();
  const vehicle = decodedLabel(query.decoded);
  const colour = onBand ? 'onBand' : 'text';
  return (
    <Column gap="xs">
      {query.inputType === 'plate' ? (
        <Plate plate={query.inputValue} />
      ) : (
        <Text variant="strong" colour={colour}>
          {query.inputValue}
        </Text>
      )}
      {vehicle !== '' && (
        <Text variant={onBand ? 'title' : 'strong'} colour={colour}>
          {vehicle}
        </Text>
      )}
      <Text variant="caption" colour={onBand ? 'onBandMuted' : 'muted'}>
        {words.queriedAt}: {formatInstant(query.queriedAt)}
      </Text>
    </Column>
  );
}
