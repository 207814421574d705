import type { ReactElement } from 'react';

import { useApiQuery } from '@/api/use-api-query';
import { HeaderBadge } from '@/components/header-badge';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { ListSkeleton } from '@/components/ui/skeleton';
import { RouteCard } from '@/features/bookings/route-card';
import { CustomerRow } from '@/features/customers/customer-row';
import { useShareQuotation } from '@/features/documents/use-share-quotation';
import { PriceSummary } from '@/features/pricing/price-summary';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { QuotationActions } from './quotation-actions';
import { isUndecided } from './quotation-status';
import { QuotationStatusBadge } from './quotation-status-badge';
import { useValidityDescriber } from './use-validity-describer';

export function QuotationDetailScreen({ route, navigation }: ScreenPropsOf<'QuotationDetail'>): ReactElement {
  const { quotationId } = route.params;
  const { quotations } = useText();
  const describeValidity = useValidityDescriber();
  const { shareQuotation, isSharing } = useShareQuotation();
  const query = useApiQuery('/quotations/{id}', { path: { id: quotationId } });
  const { data } = query;

  return (
    <Screen
      title={data?.number ?? quotations.quotation}
      subtitle={data && describeValidity(data)}
      actions={
        data && (
          <HeaderBadge>
            <QuotationStatusBadge status={data.status} />
          </HeaderBadge>
        )
      }
      footer={data && <QuotationActions quotation={data} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton shape="group" />}>
        {(quotation) => (
          <ScrollPage onRefresh={query.refetch}>
            <CustomerRow
              customer={quotation.customer}
              onPress={() => navigation.navigate('CustomerDetail', { customerId: quotation.customer.id })}
            />
            <RouteCard itinerary={quotation} />
            <PriceSummary price={quotation} />
            <Button
              variant="secondary"
              icon="ios-share"
              label={quotations.share}
              isLoading={isSharing}
              onPress={() => shareQuotation(quotation)}
            />
            <RowGroup>
              {isUndecided(quotation.status) && (
                <Row
                  icon="edit"
                  title={quotations.editQuotation}
                  onPress={() => navigation.navigate('QuotationForm', { quotationId })}
                />
              )}
              <Row
                icon="content-copy"
                title={quotations.duplicate}
                subtitle={quotations.duplicateHint}
                onPress={() => navigation.navigate('QuotationForm', { duplicateId: quotationId })}
              />
            </RowGroup>
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
