import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function DuesScreen(): ReactElement {
  return <Screen title="Dues" />;
}
