import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function SavedRatesScreen(): ReactElement {
  return <Screen title="SavedRates" />;
}
