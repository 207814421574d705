import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function BusinessProfileScreen(): ReactElement {
  return <Screen title="BusinessProfile" />;
}
