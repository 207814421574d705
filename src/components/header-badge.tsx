import type { PropsWithChildren, ReactElement } from 'react';

import { ColorSchemeContext } from '@/theme/use-colors';

/** The header band is dark in both themes, so a badge on it keeps its light tint. */
export function HeaderBadge({ children }: PropsWithChildren): ReactElement {
  return <ColorSchemeContext value="light">{children}</ColorSchemeContext>;
}
