import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeaderFigure } from '@/components/header-figure';
import { PendingSyncChip } from '@/features/sync/pending-sync-chip';
import { useFormat } from '@/hooks/use-format';

interface BalanceFigureProps {
  balance: string | undefined;
  heldLabel: string;
  /** Shown with the unsigned amount when the balance is negative. */
  owedLabel: string;
}

export function BalanceFigure({ balance, heldLabel, owedLabel }: BalanceFigureProps): ReactElement {
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-3">
      <HeaderFigure
        label={balance && Big(balance).lt(0) ? owedLabel : heldLabel}
        value={balance && format.money(Big(balance).abs())}
      />
      <PendingSyncChip />
    </View>
  );
}
