import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { useAppState } from '@/components/providers/app-context';
import { TaskBanner } from '@/components/tasks/task-banner';
import { TaskBar } from '@/components/tasks/task-bar';
import type { NoticeScope } from '@/state/selectors/notice-selectors';
import { selectBannerTasks, selectBarTasks } from '@/state/selectors/task-selectors';
import { FontScaleLimit } from '@/ui/font-scale';
import { useIsTablet } from '@/ui/theme';
import { sizes } from '@/ui/tokens';
import { ConnectionBanner } from './connection-banner';

const MAX_HEIGHT_RATIO = 0.3;

function ScopeBanners({ scope }: { scope: NoticeScope }) {
  const tasks = useAppState(useShallow((state) => selectBannerTasks(state, scope)));
  return tasks.map((task) => <TaskBanner key={task.id} task={task} />);
}

function OtherTasksBar({ scope }: { scope: NoticeScope | undefined }) {
  const [task, ...otherTasks] = useAppState(useShallow((state) => selectBarTasks(state, scope)));
  return task && <TaskBar task={task} otherCount={otherTasks.length} />;
}

type BannerSlotProps = PropsWithChildren<{
  /** The notices of `scope` are banners. All others share one bar, which opens To do. */
  scope?: NoticeScope;
  hasTaskBar?: boolean;
  /** True if neither a footer nor the tab bar is below the slot. */
  isAtBottom?: boolean;
  /** True if the content above the slot is not limited to `sizes.readableWidth`. */
  isFullWidth?: boolean;
}>;

/**
 * The space of every banner. Render it between a screen's content and its footer, where a new
 * banner shortens the content and moves no control. `children` are the screen's own banners.
 */
export function BannerSlot({
  scope,
  hasTaskBar = true,
  isAtBottom = false,
  isFullWidth = false,
  children,
}: BannerSlotProps) {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  // With the keyboard, the general banners would leave a small phone no space for search results.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[
        styles.slot,
        !isFullWidth && styles.readableWidth,
        { maxHeight: height * MAX_HEIGHT_RATIO, marginBottom: isAtBottom ? bottom : 0 },
      ]}
    >
      <FontScaleLimit kind="bar">
        {!isKeyboardVisible && <ConnectionBanner />}
        {children}
        {scope && <ScopeBanners scope={scope} />}
        {hasTaskBar && !isKeyboardVisible && <OtherTasksBar scope={scope} />}
      </FontScaleLimit>
    </ScrollView>
  );
}

/** The slot of a tab. On a tablet, the tab bar is beside it. */
export function TabBannerSlot() {
  return <BannerSlot isFullWidth isAtBottom={useIsTablet()} />;
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 0,
    flexShrink: 0,
    alignSelf: 'center',
    width: '100%',
  },
  readableWidth: { maxWidth: sizes.readableWidth },
});
