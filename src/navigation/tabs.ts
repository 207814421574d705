import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/icon';

import type { TabParamList } from './routes';
import { SCREEN_NAMES, type ScreenName } from './screens';

export type TabName = keyof TabParamList;
type Role = Schemas['Member']['role'];

export const TAB_ICONS: Record<TabName, IconName> = {
  Dashboard: 'space-dashboard',
  Trips: 'route',
  Quotations: 'request-quote',
  LiveMap: 'map',
  More: 'menu',
  MyTrips: 'route',
  MyCash: 'account-balance-wallet',
  Profile: 'person',
};

export function getTabNames(role: Role): TabName[] {
  return role === 'driver' ? ['MyTrips', 'MyCash', 'Profile'] : ['Dashboard', 'Trips', 'Quotations', 'LiveMap', 'More'];
}

/** Returns the screens that open above the tabs of `role`. */
export function getStackedNames(role: Role): ScreenName[] {
  const tabNames: ScreenName[] = getTabNames(role);
  return SCREEN_NAMES.filter((name) => !tabNames.includes(name));
}
