import Hourglass from 'lucide-react-native/icons/hourglass';
import { useActions, useFormatters } from '@/components/providers/app-context';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { sumTipCents, type PaymentPart } from '@/domain/payment/payment';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { FontScaleLimit } from '@/ui/font-scale';
import { LabeledRow, layout, Row } from '@/ui/row';
import { ScreenContent, ScreenFooter } from '@/ui/screen';
import { Amount } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';
import { AmountRow } from '@/components/payment/amount-row';

type UnknownOutcomeProps = { parts: PaymentPart[]; changeCents: number };

/** The read-only parts of a payment that the register may or may not have booked. */
export function UnknownOutcome({ parts, changeCents }: UnknownOutcomeProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { resetBackoff } = useActions();
  const { returnToRooms } = useAppNavigation();
  const tipCents = sumTipCents(parts);
  useAnnouncement(t('payment.unknown.message'));

  return (
    <FontScaleLimit kind="bar">
      <ScreenContent>
        <EmptyState
          tone="warning"
          icon={Hourglass}
          title={t('payment.unknown.title')}
          message={t('payment.unknown.message')}
        />
        {parts.length > 0 && (
          <ListCard>
            {changeCents > 0 && (
              <LabeledRow label={t('payment.figures.change')}>
                <Amount variant="heading">{formatMoney(changeCents)}</Amount>
              </LabeledRow>
            )}
            {parts.map(({ method, amountCents }, index) => (
              <AmountRow key={index} label={t(`common.methods.${method}`)} cents={amountCents} />
            ))}
            {tipCents > 0 && <AmountRow label={t('payment.tip')} cents={tipCents} />}
          </ListCard>
        )}
      </ScreenContent>
      <ScreenFooter>
        <Row>
          <Button
            tone="neutral"
            label={t('common.backToTables')}
            style={layout.grow}
            onPress={returnToRooms}
          />
          <Button
            tone="success"
            label={t('payment.unknown.checkNow')}
            style={layout.grow}
            onPress={resetBackoff}
          />
        </Row>
      </ScreenFooter>
    </FontScaleLimit>
  );
}
