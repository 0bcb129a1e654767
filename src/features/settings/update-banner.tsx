import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { match } from 'ts-pattern';
import { useActions } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { Banner } from '@/ui/banner';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { UpdateView } from './use-update-view';

function UpdateOffer({ onDismiss }: { onDismiss?(): void }) {
  const t = useTranslate();
  const colors = useColors();
  const { loadUpdate } = useActions();
  return (
    <Row style={[styles.offer, { backgroundColor: colors.primaryContainer }]}>
      <Touchable style={styles.loadButton} onPress={() => void loadUpdate()}>
        <Icon icon={CircleArrowDown} color="onPrimaryContainer" />
        <Text variant="labelStrong" color="onPrimaryContainer" style={layout.fill}>
          {t('settings.update.available')}
        </Text>
      </Touchable>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          color="onPrimaryContainer"
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

function UpdateProgress({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.progress, { backgroundColor: colors.primaryContainer }]}
    >
      <Text variant="labelStrong" color="onPrimaryContainer">
        {label}
      </Text>
      <View style={[styles.bar, { backgroundColor: colors.surface }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

type UpdateBannerProps = { view: UpdateView; isDismissible?: boolean };

export function UpdateBanner({ view, isDismissible = true }: UpdateBannerProps) {
  const t = useTranslate();
  const { loadUpdate, dismissUpdate } = useActions();
  const { version } = view;
  const handleDismiss = isDismissible ? () => dismissUpdate(version) : undefined;

  return match(view)
    .with({ status: 'offered' }, () => <UpdateOffer onDismiss={handleDismiss} />)
    .with({ status: 'downloading' }, ({ progress }) => (
      <UpdateProgress label={t('settings.update.downloading', { version })} fraction={progress} />
    ))
    .with({ status: 'waiting_for_writes' }, () => (
      <UpdateProgress label={t('settings.update.waiting')} fraction={1} />
    ))
    .with({ status: 'failed' }, ({ failure }) => (
      <Banner
        tone="error"
        icon={CircleAlert}
        title={t('settings.update.failedTitle')}
        message={t(`settings.update.failures.${failure}`)}
        action={
          failure === 'download_failed'
            ? { label: t('common.tryAgain'), onPress: () => void loadUpdate() }
            : undefined
        }
        onDismiss={handleDismiss}
      />
    ))
    .with({ status: 'withdrawn' }, () => (
      <Banner
        tone="neutral"
        icon={CircleAlert}
        title={t('settings.update.failedTitle')}
        message={t('settings.update.withdrawn', { version })}
        onDismiss={handleDismiss}
      />
    ))
    .exhaustive();
}

const styles = StyleSheet.create({
  offer: { gap: 0, borderRadius: radii.card },
  loadButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  progress: {
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  bar: { height: 6, borderRadius: radii.pill },
});
