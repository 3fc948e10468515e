import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { PropsWithChildren, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER, spacing } from '@/theme/tokens';

import { useScreenLayout } from './Screen';

/** Points beyond the viewport within which rows are mounted. */
const DRAW_DISTANCE = 200;

/** Scrolls the focused field clear of the keyboard and of the footer above it. */
function FieldAwareScrollView(props: ScrollViewProps) {
  const { footerHeight } = useScreenLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

function useContentPadding() {
  return { paddingHorizontal: GUTTER, paddingBottom: useScreenLayout().bottomPadding + GUTTER };
}

/** A screen's scrolling content, inside the gutter, with a gap between its children. */
export function ScrollBody({ children }: PropsWithChildren) {
  const contentStyle = { ...useContentPadding(), flexGrow: 1, gap: spacing.md };
  return (
    <FieldAwareScrollView tabIndex={0} contentContainerStyle={contentStyle}>
      {children}
    </FieldAwareScrollView>
  );
}

/** A screen's virtualised list, inside the gutter. */
export function ListBody<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      renderScrollComponent={FieldAwareScrollView}
      contentContainerStyle={useContentPadding()}
      drawDistance={DRAW_DISTANCE}
      // Filtering must not anchor the scroll position to a row that moved.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
