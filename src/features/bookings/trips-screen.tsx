import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function TripsScreen(): ReactElement {
  return <Screen title="Trips" />;
}
