import { Children, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.first, styles.last, styles.padded, style]} {...props} />
  );
}

/** One row's part of a card, so that the rows of a virtualised list look like one card. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  ...props
}: ViewProps & { isFirst: boolean; isLast: boolean }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}
      {...props}
    />
  );
}

/** A card of a few rows with a line between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
