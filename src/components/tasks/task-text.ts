import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { useLineText } from '@/components/lines/use-line-text';
import type { Formatters } from '@/i18n/formatters';
import type { Tone } from '@/ui/tokens';

/** `open` leads to a screen of the receipt, or to Table if `receiptId` is absent. */
type TaskAction =
  | { type: 'dismiss' }
  | { type: 'send'; receiptId: string }
  | { type: 'enter_again' }
  | { type: 'open'; tableId: string; receiptId?: string }
  | { type: 'pay'; receiptId: string };

/** `label` names a table. */
export type TaskDetail = { label: string; text: string };

export type TaskText = {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  /** One entry for each table or receipt that the task concerns. */
  details?: TaskDetail[];
  action?: TaskAction;
};

export type TextContext = Pick<Formatters, 'formatMoney'> &
  Pick<ReturnType<typeof useLineText>, 'formatName' | 'formatLines'> & {
    t: TFunction;
    getTableTitle(tableId: string): string;
  };

export function formatDetail({ label, text }: TaskDetail): string {
  return `${label} · ${text}`;
}

export function joinLines(...texts: (string | false | undefined)[]): string {
  return texts.filter(Boolean).join('\n');
}
