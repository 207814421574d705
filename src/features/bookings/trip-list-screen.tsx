import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function TripListScreen(): ReactElement {
  return <Screen title="TripList" />;
}
