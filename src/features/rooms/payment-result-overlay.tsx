import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useActions } from '@/components/providers/app-context';
import type { PaymentResult } from '@/state/storage/documents/local-changes';
import { FontScaleLimit } from '@/ui/font-scale';
import { sizes, spacing } from '@/ui/tokens';
import { PaymentResultCard } from './payment-result-card';

type PaymentResultOverlayProps = { result: PaymentResult; onHeightChange(height: number): void };

/** Floats over the end of the grid. Leaving Rooms dismisses `result`, which the waiter has seen. */
export function PaymentResultOverlay({ result, onHeightChange }: PaymentResultOverlayProps) {
  const { receiptId } = result.payment;
  const { dismissPaymentResult } = useActions();
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);

  useEffect(() => {
    if (wasFocused.current && !isFocused) dismissPaymentResult(receiptId);
    wasFocused.current = isFocused;
  }, [dismissPaymentResult, isFocused, receiptId]);

  return (
    <View
      style={styles.overlay}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <FontScaleLimit kind="bar">
          <PaymentResultCard
            key={receiptId}
            result={result}
            onDismiss={() => dismissPaymentResult(receiptId)}
          />
        </FontScaleLimit>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    maxHeight: '100%',
  },
  content: { padding: spacing.sm },
});
