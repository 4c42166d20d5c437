import { formatPlate } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SPACE, TYPE } from './theme.ts';

/** Black on white in the dark too, as on the car. */
export function Plate({ plate, foreign = false }: { plate: string; foreign?: boolean }): ReactNode {
  if (plate === '') return null;
  return (
    <View style={styles.plate}>
      {!foreign && (
        <View aria-hidden style={styles.strip}>
          <Text allowFontScaling={false} style={styles.country}>
            TR
          </Text>
        </View>
      )}
      <Text maxFontSizeMultiplier={1.6} style={styles.number}>
        {foreign ? plate : formatPlate(plate)}
      </Text>
    </View>
  );
}

const { fontFamily } = TYPE.heading;

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: '#1D1820',
    backgroundColor: '#FFFFFF',
  },
  strip: { justifyContent: 'flex-end', padding: 2, backgroundColor: '#0B3C9C' },
  country: { fontFamily, fontSize: 9, color: '#FFFFFF' },
  number: {
    fontFamily,
    fontSize: 16,
    lineHeight: 25,
    paddingHorizontal: SPACE.sm,
    color: '#1D1820',
  },
});
