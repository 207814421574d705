import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function FleetScreen(): ReactElement {
  return <Screen title="Fleet" />;
}
