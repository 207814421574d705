import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function CustomersScreen(): ReactElement {
  return <Screen title="Customers" />;
}
