import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function QuotationFormScreen(): ReactElement {
  return <Screen title="QuotationForm" />;
}
