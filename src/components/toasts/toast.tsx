import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { durationsMs, sizes, spacing } from '@/ui/tokens';

const PILL_TOASTER_ID = 'pill';
const ANIMATION = {
  enter: FadeInUp.duration(durationsMs.regular),
  exit: FadeOut.duration(durationsMs.fast),
};

const TOASTER_PROPS = {
  position: 'top-center',
  animation: ANIMATION,
  // The iOS window overlay is modal for VoiceOver, and would hide the screen behind each toast.
  fullWindowOverlay: false,
} as const;

/** A toast spans the full width, so without this it would block the buttons of the header. */
function PassiveWrapper({ children }: PropsWithChildren) {
  return <View style={styles.passive}>{children}</View>;
}

/** Cards appear below the header and pills inside it, so neither covers Back or the footer. */
export function Toasters() {
  const { top } = useSafeAreaInsets();
  return (
    <>
      <Toaster
        {...TOASTER_PROPS}
        offset={top + sizes.header}
        positionerStyle={styles.cardPositioner}
      />
      <Toaster
        {...TOASTER_PROPS}
        id={PILL_TOASTER_ID}
        offset={top + spacing.xs}
        ToastWrapper={PassiveWrapper}
      />
    </>
  );
}

type ToastProps = {
  id: string;
  isPill?: boolean;
  durationMs: number;
  /** Called on a swipe and after `durationMs`. */
  onDismiss(): void;
  children: ReactElement;
};

/** Shows `children` as a toast while this component is mounted. */
export function Toast({ id, isPill = false, durationMs, onDismiss, children }: ToastProps) {
  const showToast = useEffectEvent((isMounted: () => boolean) => {
    const handleDismiss = () => isMounted() && onDismiss();
    toast.custom(children, {
      id,
      toasterId: isPill ? PILL_TOASTER_ID : undefined,
      duration: durationMs,
      onDismiss: handleDismiss,
      onAutoClose: handleDismiss,
    });
  });

  useEffect(() => {
    let isMounted = true;
    showToast(() => isMounted);
    return () => {
      // toast.dismiss also calls onDismiss, although the waiter has dismissed nothing.
      isMounted = false;
      toast.dismiss(id);
    };
  }, [id]);

  return null;
}

const styles = StyleSheet.create({
  passive: { width: '100%', pointerEvents: 'none' },
  // Android delivers a touch reliably only inside the bounds of the parent.
  cardPositioner: { bottom: 0 },
});
