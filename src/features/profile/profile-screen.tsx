import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function ProfileScreen(): ReactElement {
  return <Screen title="Profile" />;
}
