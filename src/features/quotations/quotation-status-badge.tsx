import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { useText } from '@/locales/use-text';

import { QUOTATION_STATUS_STYLES, type QuotationStatus } from './quotation-status';

export function QuotationStatusBadge({ status }: { status: QuotationStatus }): ReactElement {
  return <Badge label={useText().quotations.statuses[status]} {...QUOTATION_STATUS_STYLES[status]} />;
}
