import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function DeleteAccountScreen(): ReactElement {
  return <Screen title="DeleteAccount" />;
}
