import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function CustomerFormScreen(): ReactElement {
  return <Screen title="CustomerForm" />;
}
