import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Trip } from '@/api/types';
import { useErrorToast } from '@/api/use-error-toast';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { IssueInvoiceSheet } from '@/features/invoices/issue-invoice-sheet';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import { isRejectedEntry } from '@/outbox/overlay-timeline';
import { useTimeline } from '@/outbox/use-timeline';
import { useMember } from '@/session/use-session';
import { useColors } from '@/theme/use-colors';

import { buildTripSheetPdf } from './pdf/trip-sheet-pdf';
import { buildTripMessage } from './trip-message';
import { useDocumentContext } from './use-document-context';
import { usePdfContext } from './use-pdf-context';
import { useShare } from './use-share';

interface TripProps {
  trip: Trip;
}

function ShareIndicator({ isBusy }: { isBusy: boolean }): ReactElement {
  const colors = useColors();
  return isBusy ? <ActivityIndicator aria-hidden color={colors.muted} /> : <Icon name="ios-share" color="muted" />;
}

function TripDetailsRow({ trip }: TripProps): ReactElement {
  const context = useDocumentContext();
  const { share, isSharing } = useShare();
  const { documents } = context.text;
  return (
    <Row
      icon="chat"
      title={documents.shareDetails}
      subtitle={documents.shareDetailsHint}
      trailing={<ShareIndicator isBusy={isSharing} />}
      onPress={() => share((sharing) => sharing.shareText(buildTripMessage(context, trip)))}
    />
  );
}

function TripSheetRow({ trip }: TripProps): ReactElement {
  const context = usePdfContext();
  const showError = useErrorToast();
  const timeline = useTimeline(trip.id);
  const { share, isSharing } = useShare();
  const { documents } = useText();

  function shareTripSheet(): void {
    const entries = timeline.data?.filter((entry) => !isRejectedEntry(entry));
    if (entries) share((sharing) => sharing.sharePdf(buildTripSheetPdf(context, trip, entries)));
    else if (timeline.error) showError(timeline.error);
  }

  return (
    <Row
      icon="description"
      title={documents.tripSheet}
      subtitle={documents.tripSheetHint}
      trailing={<ShareIndicator isBusy={isSharing || timeline.isPending} />}
      onPress={shareTripSheet}
    />
  );
}

function InvoiceRow({ trip }: TripProps): ReactElement {
  const navigation = useNavigation();
  const { documents, invoices } = useText();
  const [isIssuing, setIsIssuing] = useState(false);
  const { invoice_id: liveInvoiceId } = trip;

  function openInvoice(invoiceId: string): void {
    setIsIssuing(false);
    navigation.navigate('InvoiceDetail', { invoiceId });
  }

  return (
    <>
      <Row
        icon="receipt-long"
        title={liveInvoiceId ? documents.openInvoice : invoices.issue.title}
        subtitle={liveInvoiceId ? documents.openInvoiceHint : documents.issueInvoiceHint}
        onPress={() => (liveInvoiceId ? openInvoice(liveInvoiceId) : setIsIssuing(true))}
      />
      {isIssuing && <IssueInvoiceSheet trip={trip} onIssued={openInvoice} onClose={() => setIsIssuing(false)} />}
    </>
  );
}

/** The documents that the trip's status and the member's role allow. */
export function TripDocuments({ trip }: TripProps): ReactElement | null {
  const text = useText();
  const isOffice = hasAccess(useMember(), 'office');
  const hasEnded = trip.status === 'completed' || trip.status === 'closed';
  const hasCancellationFee = trip.status === 'cancelled' && Big(trip.cancellation_fee).gt(0);

  const rows = [
    (trip.status === 'scheduled' || trip.status === 'in_progress') && <TripDetailsRow key="details" trip={trip} />,
    hasEnded && <TripSheetRow key="sheet" trip={trip} />,
    isOffice && (hasEnded || hasCancellationFee) && <InvoiceRow key="invoice" trip={trip} />,
  ].filter(Boolean);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title={text.documents.title} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}
