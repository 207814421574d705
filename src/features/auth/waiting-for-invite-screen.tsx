import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function WaitingForInviteScreen(): ReactElement {
  return <Screen title="WaitingForInvite" />;
}
