import { useEffect, useRef, useState, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import type { PaymentDraft } from '@/domain/payment/payment-draft';
import { spacing } from '@/ui/tokens';
import { PartRow } from './part-row';
import type { PartEditor } from './use-part-editor';

/** The height below the current part that is scrolled into view too, if it fits. */
const HINT_HEIGHT = 34;

type PartListProps = PropsWithChildren<{ draft: PaymentDraft; editor: PartEditor }>;

/** Keeps the selected part, or else the last one, in view. `children` follow the parts. */
export function PartList({ draft, editor, children }: PartListProps) {
  const { field, commands } = editor;
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [layoutsByPartId, setLayoutsByPartId] = useState<Record<string, LayoutRectangle>>({});

  const selectedPartId = editor.part?.id;
  const currentPartId = selectedPartId ?? draft.parts.at(-1)?.id;
  const rowLayout = currentPartId === undefined ? undefined : layoutsByPartId[currentPartId];
  // If freeHeight is negative, the bottom of the row stays in view, because its fields are there.
  const freeHeight = viewportHeight - (rowLayout?.height ?? 0);
  const spaceAbove = Math.max(freeHeight - HINT_HEIGHT, Math.min(freeHeight, 0));
  const scrollY = rowLayout && Math.max(rowLayout.y - spaceAbove, 0);

  useEffect(() => {
    if (scrollY !== undefined && viewportHeight > 0) scrollView.current?.scrollTo({ y: scrollY });
  }, [scrollY, viewportHeight]);

  function storeRowLayout(partId: string, layout: LayoutRectangle) {
    setLayoutsByPartId((layouts) => ({ ...layouts, [partId]: layout }));
  }

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      {draft.parts.length > 0 && (
        <View>
          {draft.parts.map((part, index) => {
            const isSelected = part.id === selectedPartId;
            return (
              <PartRow
                key={part.id}
                receiptId={draft.receiptId}
                part={part}
                isFirst={index === 0}
                isLast={index === draft.parts.length - 1}
                isShared={draft.guestCount > 1}
                isSelected={isSelected}
                editedField={isSelected ? field : undefined}
                commands={commands}
                onLayout={storeRowLayout}
              />
            );
          })}
        </View>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
