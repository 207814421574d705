import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function WelcomeScreen(): ReactElement {
  return <Screen title="Welcome" />;
}
