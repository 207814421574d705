import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function OrgSettingsScreen(): ReactElement {
  return <Screen title="OrgSettings" />;
}
