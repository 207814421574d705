import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function InvoiceDetailScreen(): ReactElement {
  return <Screen title="InvoiceDetail" />;
}
