import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/icon';
import type { Catalog } from '@/locales/catalogs';
import { hasAccess, type Access } from '@/navigation/access';
import type { Tone } from '@/theme/use-colors';

interface MenuGroup {
  name: keyof Catalog['more']['groups'];
  tone: Tone;
  items: { screen: keyof Catalog['more']['items']; icon: IconName; access?: Access }[];
}

const MENU_GROUPS: MenuGroup[] = [
  {
    name: 'driving',
    tone: 'warning',
    items: [
      { screen: 'MyTrips', icon: 'route', access: 'driving' },
      { screen: 'MyCash', icon: 'account-balance-wallet', access: 'driving' },
    ],
  },
  {
    name: 'operations',
    tone: 'info',
    items: [
      { screen: 'Customers', icon: 'people' },
      { screen: 'Fleet', icon: 'directions-car' },
      { screen: 'SavedRates', icon: 'sell' },
    ],
  },
  {
    name: 'money',
    tone: 'success',
    items: [
      { screen: 'Earnings', icon: 'bar-chart' },
      { screen: 'Dues', icon: 'pending-actions' },
      { screen: 'DriverCash', icon: 'payments' },
      { screen: 'Invoices', icon: 'receipt-long' },
    ],
  },
  {
    name: 'organization',
    tone: 'primary',
    items: [
      { screen: 'Activity', icon: 'history' },
      { screen: 'Members', icon: 'badge', access: 'owner' },
      { screen: 'OrgSettings', icon: 'settings', access: 'owner' },
    ],
  },
];

/** Returns the groups that have an item which `member` may open. */
export function listMenuGroups(member: Schemas['Member']): MenuGroup[] {
  return MENU_GROUPS.map((group) => ({
    ...group,
    items: group.items.filter(({ access = 'office' }) => hasAccess(member, access)),
  })).filter((group) => group.items.length > 0);
}
