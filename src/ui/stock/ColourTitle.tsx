import { StyleSheet } from 'react-native';

import type { Colour } from '@/core/colour';
import { useColourNamer } from '@/hooks/useColours';

import { Text } from '../components/Text';

/** The code and the name in one text, for rows whose subtitle says something else. */
export function ColourTitle({ colour, showsBrand }: { colour: Colour; showsBrand?: boolean }) {
  const name = useColourNamer()(colour);
  return (
    <Text variant="heading" style={styles.title}>
      {colour.code}{' '}
      <Text variant="secondary">{showsBrand ? `${colour.brand} · ${name}` : name}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
