import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function MoreScreen(): ReactElement {
  return <Screen title="More" />;
}
