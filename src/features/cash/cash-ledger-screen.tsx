import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useApiQuery } from '@/api/use-api-query';
import { CallButton } from '@/components/call-button';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';
import type { LedgerRow } from '@/outbox/overlay-ledger';

import { BalanceFigure } from './balance-figure';
import { LedgerList } from './ledger-list';
import type { TransferType } from './transfer-form';
import { TransferSheet } from './transfer-sheet';
import { useLedger } from './use-ledger';
import { VoidTransferSheet } from './void-transfer-sheet';

export function CashLedgerScreen({ route }: ScreenPropsOf<'CashLedger'>): ReactElement {
  const { memberId } = route.params;
  const text = useText().cash;
  const { titles } = text.transfer;
  const ledger = useLedger(memberId);
  const member = useApiQuery('/cash', {}).data?.members.find(({ member_id }) => member_id === memberId);
  const [transferType, setTransferType] = useState<TransferType>();
  const [voidingRow, setVoidingRow] = useState<LedgerRow>();

  return (
    <Screen
      title={member?.name ?? text.title}
      subtitle={member?.status === 'deactivated' ? text.deactivated : member && text.title}
      actions={member?.phone ? <CallButton name={member.name} phone={member.phone} variant="header" /> : null}
      headerContent={<BalanceFigure ledger={ledger} heldLabel={text.held} owedLabel={text.owed} />}
      footer={
        ledger.data && (
          <View className="flex-row items-center gap-2">
            <IconButton
              icon="tune"
              label={titles.adjustment}
              variant="outlined"
              onPress={() => setTransferType('adjustment')}
            />
            <Button
              label={titles.driver_advance}
              variant="secondary"
              onPress={() => setTransferType('driver_advance')}
              className="flex-1"
            />
            <Button label={titles.handover} onPress={() => setTransferType('handover')} className="flex-1" />
          </View>
        )
      }
    >
      <LedgerList ledger={ledger} onPressTransfer={setVoidingRow} />
      {transferType && ledger.balance && (
        <TransferSheet
          type={transferType}
          memberId={memberId}
          memberName={member?.name}
          balance={ledger.balance}
          onClose={() => setTransferType(undefined)}
        />
      )}
      {voidingRow && <VoidTransferSheet row={voidingRow} onClose={() => setVoidingRow(undefined)} />}
    </Screen>
  );
}
