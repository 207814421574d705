import { useState, type ReactElement } from 'react';

import type { Trip } from '@/api/types';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { formatCoordinates } from '@/features/live-map/format-coordinates';
import { useFormat } from '@/hooks/use-format';
import type { Catalog } from '@/locales/catalogs';
import { useText } from '@/locales/use-text';
import type { TimelineEntry } from '@/outbox/use-timeline';
import { useMember } from '@/session/use-session';

import { canVoidEntry, isRefundedPayment } from './entry-rules';
import { useEntryDescriber } from './use-entry-describer';
import { VoidEntrySheet } from './void-entry-sheet';

interface EntryDetailSheetProps {
  trip: Trip;
  entry: TimelineEntry;
  onClose: () => void;
}

function getCashHolderName(entry: TimelineEntry, trip: Trip, { entries }: Catalog): string {
  if (entry.cash_member_id === null) return entries.form.office;
  if (entry.cash_member_id === entry.author_id) return entry.author_name;
  return entry.cash_member_id === trip.driver?.id ? trip.driver.name : entries.sheet.otherDriver;
}

export function EntryDetailSheet({ trip, entry, onClose }: EntryDetailSheetProps): ReactElement {
  const text = useText();
  const { sheet, details, form } = text.entries;
  const format = useFormat();
  const member = useMember();
  const { title, amount, detail } = useEntryDescriber()(entry);
  const [isVoiding, setIsVoiding] = useState(false);
  if (isVoiding) return <VoidEntrySheet trip={trip} entry={entry} onClose={onClose} />;

  const canVoid = canVoidEntry(entry, trip, member);
  const isVoidBlocked = canVoid && isRefundedPayment(entry, trip);
  const voidButton = (
    <Button variant="destructive" label={sheet.void} isDisabled={isVoidBlocked} onPress={() => setIsVoiding(true)} />
  );
  return (
    <Sheet title={title} subtitle={detail ?? undefined} onClose={onClose} footer={canVoid && voidButton}>
      {entry.voided && <Banner tone="muted" icon="block" title={details.voided(entry.void_reason ?? '')} />}
      {entry.text ? <Text selectable>{entry.text}</Text> : null}
      <Card className="gap-1">
        {amount ? <ValueRow label={sheet.amount} value={format.money(entry.amount ?? 0)} isTotal /> : null}
        {amount ? (
          <ValueRow
            label={entry.type === 'payment' ? sheet.receivedBy : form.paidBy}
            value={getCashHolderName(entry, trip, text)}
          />
        ) : null}
        <ValueRow label={sheet.addedBy} value={entry.author_name} />
        <ValueRow label={sheet.addedAt} value={format.dateTime(entry.created_at)} />
        {entry.sync !== 'rejected' && (
          <ValueRow
            label={sheet.receivedAt}
            value={entry.sync === 'synced' ? format.dateTime(entry.received_at) : sheet.waitingToSync}
          />
        )}
        {entry.lat !== null && entry.lng !== null && (
          <ValueRow label={sheet.position} value={formatCoordinates({ lat: entry.lat, lng: entry.lng })} />
        )}
      </Card>
      {entry.status === 'completed' && trip.signature ? (
        <Banner tone="success" icon="draw" title={text.trips.timeline.signed} />
      ) : null}
      {isVoidBlocked && <Banner tone="warning" icon="info" title={sheet.refundsExceedPayments} />}
    </Sheet>
  );
}
