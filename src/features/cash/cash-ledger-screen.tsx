import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function CashLedgerScreen(): ReactElement {
  return <Screen title="CashLedger" />;
}
