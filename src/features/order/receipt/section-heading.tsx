import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { selectIsAutoSendReady } from '@/state/selectors/write-selectors';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { sizes, spacing, type ColorName } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useAnnouncement } from '@/ui/use-announcement';
import type { Section } from './receipt-list-items';

const SECTION_COLORS: Record<Section, ColorName> = {
  sent: 'textSecondary',
  sending: 'info',
  unknown: 'onWarningContainer',
  unsent: 'info',
};

type SectionHeadingProps = { receiptId: string; section: Section; totalCents: number };

export function SectionHeading({ receiptId, section, totalCents }: SectionHeadingProps) {
  const { t } = useTranslation();
  const { discardDraft } = useActions();
  const amount = useFormatters().formatMoney(totalCents);
  const title = t(`order.sections.${section}`, { amount });
  const color = SECTION_COLORS[section];
  const isAutoSendReady = useAppState(
    (state) => section === 'unsent' && selectIsAutoSendReady(state, receiptId),
  );
  useAnnouncement(section === 'unknown' ? title : null);
  return (
    <Row style={styles.heading}>
      <View style={layout.fill}>
        <Text role="heading" variant="labelStrong" color={color}>
          {title}
        </Text>
        {isAutoSendReady && (
          <Text variant="caption" color="textSecondary">
            {t('order.sections.autoSendHint')}
          </Text>
        )}
      </View>
      {section === 'unsent' ? (
        <Touchable style={styles.discard} onPress={() => discardDraft(receiptId)}>
          <Icon icon={Trash} size={16} color="textSecondary" />
          <Text variant="labelStrong" color="textSecondary">
            {t('order.discard')}
          </Text>
        </Touchable>
      ) : (
        <Amount variant="labelStrong" color={color}>
          {amount}
        </Amount>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 40, paddingHorizontal: spacing.xs, paddingVertical: 2 },
  discard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
