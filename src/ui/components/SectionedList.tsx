import type { FlashListRef } from '@shopify/flash-list';
import { chunk, range } from 'es-toolkit';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { CardSegment } from './Card';
import { ListBody } from './ScreenBody';
import { SectionHeader } from './Section';

interface SectionDefinition<Item> {
  key: string;
  title?: string;
  trailing?: ReactNode;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  /** Sections with the same type reuse each other's views. Defaults to `key`. */
  itemType?: string;
  columnCount?: number;
  /** Draws no line between rows. */
  isGrid?: boolean;
}

/** One row of the virtualised list: a section's header, or one line of its card. */
export interface SectionRow {
  key: string;
  type: string;
  render(): ReactElement;
}

function Cell({ hasDivider, children }: PropsWithChildren<{ hasDivider: boolean }>) {
  const borderColor = useThemeColors().border;
  return (
    <View style={[styles.cell, hasDivider && { borderLeftWidth: 1, borderColor }]}>{children}</View>
  );
}

/** Returns the rows of one titled card, or none if it has no items. */
export function createSectionRows<Item>(section: SectionDefinition<Item>): SectionRow[] {
  const {
    key,
    title,
    trailing,
    items,
    renderItem,
    itemType = key,
    columnCount = 1,
    isGrid,
  } = section;
  if (items.length === 0) return [];
  const lines = chunk(items, columnCount);

  function renderLine(lineIndex: number) {
    const line = lines[lineIndex];
    const isFirst = lineIndex === 0;
    const isLast = lineIndex === lines.length - 1;
    const gridStyles = [
      styles.gridLine,
      isFirst ? styles.gridTop : styles.unruled,
      isLast && styles.gridBottom,
    ];
    return (
      <CardSegment
        isFirst={isFirst}
        isLast={isLast}
        style={[styles.line, isGrid && gridStyles, isLast && styles.lastLine]}
      >
        {range(columnCount).map((columnIndex) => (
          <Cell key={columnIndex} hasDivider={!isGrid && columnIndex > 0}>
            {columnIndex < line.length && renderItem(line[columnIndex])}
          </Cell>
        ))}
      </CardSegment>
    );
  }

  const rows = lines.map((_, lineIndex) => ({
    key: `${key}/${lineIndex}`,
    type: itemType,
    render: () => renderLine(lineIndex),
  }));
  if (title === undefined) return rows;
  return [
    { key, type: 'header', render: () => <SectionHeader title={title} trailing={trailing} /> },
    ...rows,
  ];
}

interface SectionedListProps {
  /** The results of `createSectionRows`. */
  sections: readonly SectionRow[][];
  header?: ReactNode;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** A screen's virtualised list of titled cards, whose items may be of different types. */
export function SectionedList({
  sections,
  header,
  footer,
  emptyState,
  scrollResetKey,
}: SectionedListProps) {
  const listRef = useRef<FlashListRef<SectionRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);
  return (
    <ListBody
      ref={listRef}
      data={sections.flat()}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => item.render()}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  line: { flexDirection: 'row' },
  lastLine: { marginBottom: spacing.sm },
  cell: { flex: 1, justifyContent: 'center' },
  gridLine: { paddingHorizontal: spacing.xs },
  gridTop: { paddingTop: spacing.sm },
  gridBottom: { paddingBottom: spacing.sm },
  unruled: { borderTopWidth: 0 },
});
