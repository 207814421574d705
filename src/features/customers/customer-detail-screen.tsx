import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function CustomerDetailScreen(): ReactElement {
  return <Screen title="CustomerDetail" />;
}
