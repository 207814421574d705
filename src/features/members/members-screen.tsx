import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function MembersScreen(): ReactElement {
  return <Screen title="Members" />;
}
