import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { addDays } from '@/lib/time-zone';
import { useText } from '@/locales/use-text';

import { DocumentsRow } from './documents-row';
import { OverdueRow, UnassignedRow, UnclosedRow } from './trip-group-rows';

function QuotationsRow({ counts }: { counts: Schemas['QuotationCounts'] }): ReactElement {
  const text = useText().dashboard.attention;
  const navigation = useNavigation();
  const details = joinDetails(
    counts.accepted_count > 0 && text.acceptedQuotations(counts.accepted_count),
    counts.expiring_count > 0 && text.expiringQuotations(counts.expiring_count),
  );

  return (
    <Row
      icon="request-quote"
      tone="info"
      title={text.openQuotations(counts.open_count)}
      subtitle={details || text.openQuotationsHint}
      onPress={() => navigation.navigate('Tabs', { screen: 'Quotations', params: { status: 'open' } })}
    />
  );
}

/** What the office should act on, most urgent first. */
export function AttentionList({ dashboard }: { dashboard: Schemas['Dashboard'] }): ReactElement {
  const text = useText().dashboard.attention;
  const format = useFormat();
  const navigation = useNavigation();
  const { unassigned, overdue, unclosed, rejected_count, expiring_documents, due_amount } = dashboard.attention;

  return (
    <RowGroup>
      {unassigned.first && (
        <UnassignedRow
          trip={unassigned.first}
          tripCount={unassigned.trip_count}
          lastDate={addDays(dashboard.date, 1)}
        />
      )}
      {overdue.first && <OverdueRow trip={overdue.first} tripCount={overdue.trip_count} />}
      {rejected_count > 0 && (
        <Row
          icon="sync-problem"
          tone="error"
          title={text.rejected(rejected_count)}
          subtitle={text.rejectedHint}
          onPress={() => navigation.navigate('Activity', { action: 'reject' })}
        />
      )}
      {expiring_documents.length > 0 && <DocumentsRow documents={expiring_documents} today={dashboard.date} />}
      {unclosed.first && <UnclosedRow trip={unclosed.first} tripCount={unclosed.trip_count} />}
      {Big(due_amount).gt(0) && (
        <Row
          icon="hourglass-bottom"
          tone="warning"
          title={text.dues(format.shortMoney(due_amount))}
          subtitle={text.duesHint}
          onPress={() => navigation.navigate('Dues')}
        />
      )}
      <QuotationsRow counts={dashboard.quotations} />
    </RowGroup>
  );
}
