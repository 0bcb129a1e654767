import { useFormik } from 'formik';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Utensils from 'lucide-react-native/icons/utensils';
import { useRef, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import { useActions } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { normalizeNote } from '@/domain/order/line-input';
import type { Order } from '@/domain/order/order';
import { MAX_RECEIPT_NAME_LENGTH } from '@/domain/write';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { layout, Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { useCorrection } from './use-correction';

/** Sets the receipt's name and `isTakeaway`. An empty name removes it. */
export function NameSheet({ order, onClose }: { order: Order; onClose(): void }) {
  const { receiptId } = order;
  const t = useTranslate();
  const { setReceiptName, setTakeaway } = useActions();
  const submitCorrection = useCorrection(order);
  const table = useTableTitle(order.tableId);
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  const [initialValues] = useState({ name: order.name, isTakeaway: order.isTakeaway });

  const form = useFormik({
    initialValues,
    validate: ({ name }) =>
      normalizeNote(name).length > MAX_RECEIPT_NAME_LENGTH
        ? { name: t('order.edit.noteTooLong', { max: MAX_RECEIPT_NAME_LENGTH }) }
        : {},
    async onSubmit({ name, isTakeaway }) {
      // An unedited field is not saved, because another device may have changed it meanwhile.
      const isSaved = submitCorrection(
        () =>
          (name === initialValues.name || setReceiptName(receiptId, name)) &&
          (isTakeaway === initialValues.isTakeaway || setTakeaway(receiptId, isTakeaway)),
      );
      if (isSaved) onClose();
    },
  });

  return (
    <Sheet
      title={t('table.name.title')}
      subtitle={table}
      footer={<Button label={t('order.edit.save')} onPress={() => form.handleSubmit()} />}
      onShow={() => input.current?.focus()}
      onClose={onClose}
    >
      <TextField
        ref={input}
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        label={t('table.name.label')}
        value={form.values.name}
        error={form.errors.name}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={() => form.handleSubmit()}
      />
      <Row role="radiogroup" style={layout.wrap}>
        {[false, true].map((isTakeaway) => (
          <Chip
            key={String(isTakeaway)}
            role="radio"
            icon={isTakeaway ? ShoppingBag : Utensils}
            label={t(isTakeaway ? 'table.takeaway' : 'table.dineIn')}
            isSelected={form.values.isTakeaway === isTakeaway}
            onPress={() => void form.setFieldValue('isTakeaway', isTakeaway)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
