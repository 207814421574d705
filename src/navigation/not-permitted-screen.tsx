import type { ReactElement } from 'react';

import { UnavailableState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { useOrganization } from '@/session/use-session';

export function NotPermittedScreen(): ReactElement {
  return (
    <Screen title={useOrganization().name}>
      <UnavailableState reason="notPermitted" />
    </Screen>
  );
}
