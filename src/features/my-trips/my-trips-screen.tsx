import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function MyTripsScreen(): ReactElement {
  return <Screen title="MyTrips" />;
}
