import { useEffect, useRef, useState, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useActions } from '@/components/providers/app-context';
import { countPartsWithChange } from '@/domain/payment/payment';
import type { PaymentDraft } from '@/domain/payment/payment-draft';
import { ListCard } from '@/ui/card';
import { layout } from '@/ui/row';
import { durationsMs, sizes, spacing } from '@/ui/tokens';
import { PartRow } from './part-row';
import type { PartEditor } from './use-part-editor';

/** The height below the selected part that is scrolled into view too, if it fits. */
const HINT_HEIGHT = 38;

const ENTRY_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: durationsMs.fast,
} as const;

type PartListProps = PropsWithChildren<{ draft: PaymentDraft; editor: PartEditor }>;

/** Keeps the selected part in view, and never shrinks below it. `children` follow the parts. */
export function PartList({ draft, editor, children }: PartListProps) {
  const { receiptId, parts } = draft;
  const { removePaymentPart } = useActions();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [layoutsByPartId, setLayoutsByPartId] = useState<Record<string, LayoutRectangle>>({});

  const selectedLayout = editor.part && layoutsByPartId[editor.part.id];
  const minHeight = (selectedLayout?.height ?? sizes.button) + spacing.sm;
  const spaceAbove = Math.max(viewportHeight - minHeight - HINT_HEIGHT, 0);
  const scrollY = selectedLayout && Math.max(selectedLayout.y - spaceAbove, 0);

  useEffect(() => {
    if (scrollY !== undefined && viewportHeight > 0) scrollView.current?.scrollTo({ y: scrollY });
  }, [scrollY, viewportHeight]);

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      style={[layout.fill, { minHeight }]}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <ListCard>
        {parts.map((part, index) => (
          <Animated.View
            key={part.id}
            style={!isMotionReduced && ENTRY_ANIMATION}
            onLayout={({ nativeEvent }) =>
              setLayoutsByPartId((layouts) => ({ ...layouts, [part.id]: nativeEvent.layout }))
            }
          >
            <PartRow
              part={part}
              partNumber={index + 1}
              isMarked={parts.length > 1 && part === editor.part}
              showsChange={countPartsWithChange(parts) > 1}
              editor={editor}
              onRemove={() => removePaymentPart(receiptId, part.id)}
            />
          </Animated.View>
        ))}
      </ListCard>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
