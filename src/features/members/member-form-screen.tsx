import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function MemberFormScreen(): ReactElement {
  return <Screen title="MemberForm" />;
}
