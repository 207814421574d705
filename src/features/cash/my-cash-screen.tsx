import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function MyCashScreen(): ReactElement {
  return <Screen title="MyCash" />;
}
