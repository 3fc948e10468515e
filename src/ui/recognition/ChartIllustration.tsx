import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_CATALOGUE } from '@/core/catalogue';
import { isLightFill } from '@/core/colourSpace';
import { lightColors } from '@/theme/tokens';

import { Bead } from '../colours/Bead';
import { Icon } from '../components/Icon';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';

const CELL_SIZE = 34;
const COLUMN_COUNT = 3;
const COLOURS = ['C3', 'F8', 'C3', 'F8', 'A4', 'F8', 'B3', 'F8', 'B3'].flatMap(
  (code) => DEFAULT_CATALOGUE.coloursByCode.get(code) ?? [],
);

/** A few coded cells and the beads that they become. */
export function ChartIllustration() {
  return (
    <HStack aria-hidden gap="lg" justify="center">
      <HStack wrap style={styles.grid}>
        {COLOURS.map(({ code, hex, lab }, index) => (
          <View key={index} style={[styles.cell, { backgroundColor: hex }]}>
            <Text
              variant="captionStrong"
              allowFontScaling={false}
              style={{ color: isLightFill(lab) ? lightColors.text : lightColors.textInverse }}
            >
              {code}
            </Text>
          </View>
        ))}
      </HStack>
      <Icon icon={ArrowRight} color="textSecondary" />
      <HStack wrap style={styles.grid}>
        {COLOURS.map((colour, index) => (
          <Bead key={index} colour={colour} size={CELL_SIZE} />
        ))}
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  // The extra point keeps rounding to device pixels from wrapping a row early.
  grid: { width: COLUMN_COUNT * CELL_SIZE + 1 },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: lightColors.beadEdge,
  },
});
