import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function InvoicesScreen(): ReactElement {
  return <Screen title="Invoices" />;
}
