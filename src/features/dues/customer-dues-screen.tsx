import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function CustomerDuesScreen(): ReactElement {
  return <Screen title="CustomerDues" />;
}
