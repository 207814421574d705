import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function TripPriceScreen(): ReactElement {
  return <Screen title="TripPrice" />;
}
