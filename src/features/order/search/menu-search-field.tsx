import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useTranslate } from '@/i18n/translate-context';
import { SearchField } from '@/ui/text-field';
import type { SearchStore } from './search-store';

type MenuSearchFieldProps = { searchStore: SearchStore; style: StyleProp<ViewStyle> };

export function MenuSearchField({ searchStore, style }: MenuSearchFieldProps) {
  const t = useTranslate();
  const { text } = useStore(searchStore);
  return (
    <SearchField
      label={t('order.menu.search')}
      placeholder={t('order.menu.searchShort')}
      value={text}
      style={style}
      onChangeText={(nextText) => searchStore.setState({ text: nextText })}
    />
  );
}
