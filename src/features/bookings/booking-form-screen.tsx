import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function BookingFormScreen(): ReactElement {
  return <Screen title="BookingForm" />;
}
