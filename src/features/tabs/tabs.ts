import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';

/** `name` is a route in src/app/(tabs). Android Back returns to the first tab. */
export const TABS = [
  { name: 'index', href: '/', icon: LayoutGrid, titleKey: 'rooms.title' },
  { name: 'tasks', href: '/tasks', icon: Bell, titleKey: 'tasks.title' },
  { name: 'shift', href: '/shift', icon: Wallet, titleKey: 'shift.title' },
  { name: 'settings', href: '/settings', icon: Settings, titleKey: 'settings.title' },
] as const satisfies { name: string; href: string; icon: LucideIcon; titleKey: string }[];

export type Tab = (typeof TABS)[number];
