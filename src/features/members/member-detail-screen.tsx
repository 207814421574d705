import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function MemberDetailScreen(): ReactElement {
  return <Screen title="MemberDetail" />;
}
