import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { MAX_PAST_SHIFT_COUNT } from '@/domain/shift/shift';
import { useTranslate } from '@/i18n/translate-context';
import { ListCard } from '@/ui/card';
import { Screen, ScreenContent } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { maxFontScales, radii, spacing } from '@/ui/tokens';
import { TopicRow } from '@/ui/topic-row';

const TOPICS = [
  { key: 'sent', icon: Lock },
  { key: 'stored', icon: Smartphone },
  { key: 'retention', icon: Clock },
  { key: 'camera', icon: Camera },
  { key: 'guests', icon: CreditCard },
  { key: 'deletion', icon: Unplug },
] as const;

/** The users' version of docs/security.md. Change both together. */
export function PrivacyScreen() {
  const t = useTranslate();
  const colors = useColors();
  const { goBack } = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} onBack={goBack} />
      <ScreenContent>
        {/* A hardware keyboard can scroll only content that has a focusable view. */}
        <View tabIndex={0} style={[styles.summary, { backgroundColor: colors.primaryContainer }]}>
          {/* With the limit for headings, large text would make it smaller than the summary. */}
          <Text
            role="heading"
            variant="heading"
            color="onPrimaryContainer"
            maxFontSizeMultiplier={maxFontScales.text}
          >
            {t('privacy.headline')}
          </Text>
          <Text variant="label" color="onPrimaryContainer">
            {t('privacy.summary')}
          </Text>
        </View>
        <ListCard>
          {TOPICS.map(({ key, icon }) => (
            <TopicRow
              key={key}
              icon={icon}
              title={t(`privacy.topics.${key}.title`)}
              text={t(`privacy.topics.${key}.text`, { shiftCount: MAX_PAST_SHIFT_COUNT })}
            />
          ))}
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
});
