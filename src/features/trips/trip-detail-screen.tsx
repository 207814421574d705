import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function TripDetailScreen(): ReactElement {
  return <Screen title="TripDetail" />;
}
