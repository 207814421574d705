import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function QuotationsScreen(): ReactElement {
  return <Screen title="Quotations" />;
}
