import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function CreateOrganizationScreen(): ReactElement {
  return <Screen title="CreateOrganization" />;
}
