import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeaderFigure } from '@/components/header-figure';
import { PendingSyncChip } from '@/features/sync/pending-sync-chip';
import { useFormat } from '@/hooks/use-format';

import type { LedgerState } from './use-ledger';

interface BalanceFigureProps {
  ledger: LedgerState;
  heldLabel: string;
  /** Shown with the unsigned amount when the balance is negative. */
  owedLabel: string;
}

export function BalanceFigure({ ledger, heldLabel, owedLabel }: BalanceFigureProps): ReactElement {
  const format = useFormat();
  const { balance, error } = ledger;
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-3">
      <HeaderFigure
        label={balance && Big(balance).lt(0) ? owedLabel : heldLabel}
        value={balance && format.money(Big(balance).abs())}
        hasError={Boolean(error)}
      />
      <PendingSyncChip />
    </View>
  );
}
