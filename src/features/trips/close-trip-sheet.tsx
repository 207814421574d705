import Big from 'big.js';
import { useState, type ReactElement } from 'react';

import type { Trip } from '@/api/types';
import { useErrorToast } from '@/api/use-error-toast';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { ValueRow } from '@/components/ui/value-row';
import { EntrySheet } from '@/features/entries/entry-sheet';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';
import { useOutboxItems } from '@/outbox/use-outbox';

import { hasEndedEarly } from './trip-rules';
import { useTripMutation } from './use-trip-mutation';

/** Offers to settle a balance or a credit, which can no longer be done once the trip is closed. */
function SettlementPrompt({ trip }: { trip: Trip }): ReactElement {
  const { trips, entries } = useText();
  const format = useFormat();
  const [openType, setOpenType] = useState<'payment' | 'refund' | null>(null);
  const balance = Big(trip.balance_due);
  const type = balance.gt(0) ? 'payment' : 'refund';
  const messages = balance.gt(0) ? trips.close.unpaid : trips.close.overpaid;
  return (
    <>
      {!balance.eq(0) && (
        <Banner
          tone="warning"
          icon="warning-amber"
          title={messages.title(format.money(balance.abs()))}
          message={messages.message}
          action={{ label: entries.actions[type].title, onPress: () => setOpenType(type) }}
        />
      )}
      {openType && <EntrySheet trip={trip} initialType={openType} onClose={() => setOpenType(null)} />}
    </>
  );
}

export function CloseTripSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const { close, money, odometer } = useText().trips;
  const format = useFormat();
  const showError = useErrorToast();
  const [shouldShorten, setShouldShorten] = useState(true);
  const canShorten = hasEndedEarly(trip);
  const isUnpaid = Big(trip.balance_due).gt(0);
  // The balance shown includes unsent entries, which the server would refuse after the close.
  const hasUnsentEntries = useOutboxItems().some((item) => item.trip.id === trip.id && item.state === 'pending');

  const save = useTripMutation((api, options: { confirm_write_off: boolean; shorten_end_at: boolean }, clientId) =>
    api.post('/trips/{id}/status', {
      path: { id: trip.id },
      body: { ...options, client_id: clientId, status: 'closed' },
    }),
  );
  const submit = (): void =>
    save.mutate(
      { confirm_write_off: isUnpaid, shorten_end_at: canShorten && shouldShorten },
      {
        onSuccess: () => {
          showToast('success', close.done);
          onClose();
        },
        onError: showError,
      },
    );

  const footer = (
    <Button
      variant={isUnpaid ? 'destructive' : 'primary'}
      icon="lock"
      label={isUnpaid ? close.writeOff(format.shortMoney(trip.balance_due)) : close.action}
      isDisabled={hasUnsentEntries}
      isLoading={save.isPending}
      onPress={submit}
    />
  );
  return (
    <Sheet title={close.title(trip.number)} onClose={onClose} footer={footer}>
      <Text color="muted">{close.explanation}</Text>
      <Card className="gap-1">
        <ValueRow label={odometer.tripDistance} value={format.distance(trip.distance_km ?? 0)} />
        <ValueRow label={money.agreedAmount} value={format.money(trip.agreed_amount)} />
        <ValueRow label={money.paid} value={format.money(trip.paid_amount)} />
        <ValueRow label={money.expenses} value={format.money(trip.expense_amount)} />
      </Card>
      <SettlementPrompt trip={trip} />
      {canShorten && (
        <RowGroup>
          <SwitchRow
            title={close.shorten}
            subtitle={close.shortenMessage(format.dateTime(trip.end_at))}
            value={shouldShorten}
            onChange={setShouldShorten}
          />
        </RowGroup>
      )}
      {hasUnsentEntries && <Banner tone="muted" icon="sync" title={close.unsynced} message={close.unsyncedMessage} />}
    </Sheet>
  );
}
