import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function QuotationDetailScreen(): ReactElement {
  return <Screen title="QuotationDetail" />;
}
