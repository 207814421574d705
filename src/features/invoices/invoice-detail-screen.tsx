import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';
import { HeaderBadge } from '@/components/header-badge';
import { HeaderFigure } from '@/components/header-figure';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { ListSkeleton } from '@/components/ui/skeleton';
import { getInvoiceTitle, listGstDetails } from '@/features/documents/invoice-content';
import { buildCreditNotePdf, buildInvoicePdf } from '@/features/documents/pdf/invoice-pdf';
import { listPaymentTotals } from '@/features/documents/totals';
import { useDocumentContext } from '@/features/documents/use-document-context';
import { usePdfContext } from '@/features/documents/use-pdf-context';
import { useShare } from '@/features/documents/use-share';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { CreditNoteSheet } from './credit-note-sheet';
import { CustomerCard, PriceCard, ValueRows } from './invoice-sections';
import { PaymentBadge } from './payment-badge';

type Invoice = Schemas['Invoice'];

function ShareButtons({ invoice }: { invoice: Invoice }): ReactElement {
  const context = usePdfContext();
  const invoiceShare = useShare();
  const creditNoteShare = useShare();
  const { invoices } = useText();
  const { credit_note: creditNote } = invoice;
  return (
    <>
      {creditNote && (
        <Button
          icon="ios-share"
          label={invoices.shareCreditNote}
          isLoading={creditNoteShare.isSharing}
          onPress={() =>
            creditNoteShare.share((sharing) => sharing.sharePdf(buildCreditNotePdf(context, invoice, creditNote)))
          }
        />
      )}
      <Button
        icon="ios-share"
        variant={creditNote ? 'secondary' : 'primary'}
        label={invoices.shareInvoice}
        isLoading={invoiceShare.isSharing}
        onPress={() => invoiceShare.share((sharing) => sharing.sharePdf(buildInvoicePdf(context, invoice)))}
      />
    </>
  );
}

function InvoiceSections({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useNavigation();
  const context = useDocumentContext();
  const [isCrediting, setIsCrediting] = useState(false);
  const { text, format } = context;
  const { credit_note: creditNote, journey } = invoice;
  const gstDetails = listGstDetails(text, invoice);
  return (
    <>
      {creditNote && (
        <Banner
          tone="warning"
          icon="undo"
          title={text.invoices.creditedBy(creditNote.number, format.fullDate(creditNote.date))}
          message={creditNote.reason}
        />
      )}
      <CustomerCard invoice={invoice} />
      <PriceCard invoice={invoice} />
      {!creditNote && (
        <Card>
          <ValueRows rows={listPaymentTotals(context, invoice)} />
        </Card>
      )}
      {gstDetails.length > 0 && (
        <Card>
          <ValueRows rows={gstDetails} />
        </Card>
      )}
      <RowGroup>
        <Row
          icon="route"
          title={text.invoices.trip(invoice.trip_number)}
          subtitle={text.common.route(journey.pickup, journey.drop)}
          onPress={() => navigation.navigate('TripDetail', { tripId: invoice.trip_id, tab: 'money' })}
        />
        {!creditNote && (
          <Row
            icon="undo"
            tone="error"
            title={text.invoices.credit.title}
            subtitle={text.invoices.credit.rowHint}
            onPress={() => setIsCrediting(true)}
          />
        )}
      </RowGroup>
      {isCrediting && <CreditNoteSheet invoice={invoice} onClose={() => setIsCrediting(false)} />}
    </>
  );
}

export function InvoiceDetailScreen({ route }: ScreenPropsOf<'InvoiceDetail'>): ReactElement {
  const { text, format } = useDocumentContext();
  const query = useApiQuery('/invoices/{id}', { path: { id: route.params.invoiceId } });
  const invoice = query.data;
  return (
    <Screen
      title={invoice?.number ?? text.invoices.invoice}
      subtitle={invoice && joinDetails(getInvoiceTitle(text, invoice), format.fullDate(invoice.issue_date))}
      actions={
        invoice && (
          <HeaderBadge>
            <PaymentBadge invoice={invoice} />
          </HeaderBadge>
        )
      }
      headerContent={invoice && <HeaderFigure label={text.pricing.total} value={format.money(invoice.total)} />}
      footer={invoice && <ShareButtons invoice={invoice} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton shape="group" />}>
        {(loadedInvoice) => (
          <ScrollPage onRefresh={query.refetch}>
            <InvoiceSections invoice={loadedInvoice} />
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
