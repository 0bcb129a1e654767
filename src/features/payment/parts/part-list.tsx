import { useEffect, useRef, useState, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { findUncollectedPart } from '@/domain/payment/payment-draft';
import { MethodSheet } from '@/features/payment/sheets/method-sheet';
import { ListCard } from '@/ui/card';
import { spacing } from '@/ui/tokens';
import { PartRow } from './part-row';
import type { PartEditor } from './use-part-editor';

/** The height below the current part that is scrolled into view too, if it fits. */
const HINT_HEIGHT = 34;

/** Keeps the selected part, or else the last one, in view. `children` follow the parts. */
export function PartList({ editor, children }: PropsWithChildren<{ editor: PartEditor }>) {
  const { previewDraft: draft } = editor;
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [layoutsByPartId, setLayoutsByPartId] = useState<Record<string, LayoutRectangle>>({});
  const [isMethodSheetOpen, setIsMethodSheetOpen] = useState(false);

  const uncollectedPart = findUncollectedPart(draft);
  const currentPart = editor.part ?? draft.parts.at(-1);
  const rowLayout = currentPart && layoutsByPartId[currentPart.id];
  // If freeHeight is negative, the bottom of the row stays in view, because its fields are there.
  const freeHeight = viewportHeight - (rowLayout?.height ?? 0);
  const spaceAbove = Math.max(freeHeight - HINT_HEIGHT, Math.min(freeHeight, 0));
  const scrollY = rowLayout && Math.max(rowLayout.y - spaceAbove, 0);

  useEffect(() => {
    if (scrollY !== undefined && viewportHeight > 0) scrollView.current?.scrollTo({ y: scrollY });
  }, [scrollY, viewportHeight]);

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      {draft.parts.length > 0 && (
        <ListCard>
          {draft.parts.map((part) => (
            <View
              key={part.id}
              onLayout={({ nativeEvent }) =>
                setLayoutsByPartId((layouts) => ({ ...layouts, [part.id]: nativeEvent.layout }))
              }
            >
              <PartRow
                part={part}
                isShared={draft.guestCount > 1}
                editor={editor}
                onChangeMethod={() => setIsMethodSheetOpen(true)}
              />
            </View>
          ))}
        </ListCard>
      )}
      {children}
      {isMethodSheetOpen && uncollectedPart && (
        <MethodSheet
          receiptId={draft.receiptId}
          part={uncollectedPart}
          onClose={() => setIsMethodSheetOpen(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
