import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { useText } from '@/locales/use-text';
import { useMember } from '@/session/use-session';

import { BalanceFigure } from './balance-figure';
import { LedgerList } from './ledger-list';
import { useLedger } from './use-ledger';

export function MyCashScreen(): ReactElement {
  const text = useText().cash;
  const ledger = useLedger(useMember().id);

  return (
    <Screen
      title={text.myTitle}
      headerContent={<BalanceFigure ledger={ledger} heldLabel={text.myHeld} owedLabel={text.myOwed} />}
    >
      <LedgerList ledger={ledger} />
    </Screen>
  );
}
