import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';
import { FormLoader } from '@/components/form/form-loader';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { toItineraryValues } from '@/features/bookings/itinerary-schema';
import { useNewBookingValues, type BookingValues } from '@/features/bookings/use-new-booking-values';
import { toPriceValues } from '@/features/pricing/price-schema';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { QuotationForm } from './quotation-form';
import { isUndecided } from './quotation-status';

function toBookingValues(quotation: Schemas['Quotation']): BookingValues {
  return { ...toItineraryValues(quotation), ...toPriceValues(quotation) };
}

function NewQuotationLoader({ customerId }: { customerId?: string }): ReactElement {
  const query = useNewBookingValues(customerId);
  return (
    <FormLoader title={useText().quotations.newQuotation} query={query}>
      {(values) => <QuotationForm initialValues={values} />}
    </FormLoader>
  );
}

function DuplicateLoader({ sourceId }: { sourceId: string }): ReactElement {
  const { quotations } = useText();
  const nowMs = useNow();
  const query = useApiQuery('/quotations/{id}', { path: { id: sourceId } });
  return (
    <FormLoader title={quotations.newQuotation} query={query}>
      {(source) => {
        // A copy never offers a trip in the past.
        const clearedDates = Date.parse(source.start_at) < nowMs && { start_at: null, end_at: null };
        const values = { ...toBookingValues(source), ...clearedDates };
        return <QuotationForm initialValues={values} subtitle={quotations.copyOf(source.number)} />;
      }}
    </FormLoader>
  );
}

function EditQuotationLoader({ quotationId }: { quotationId: string }): ReactElement {
  const { quotations } = useText();
  const format = useFormat();
  const navigation = useNavigation<ScreenPropsOf<'QuotationForm'>['navigation']>();
  const query = useApiQuery('/quotations/{id}', { path: { id: quotationId } });
  const openDuplicate = (): void => navigation.replace('QuotationForm', { duplicateId: quotationId });

  return (
    <FormLoader title={quotations.editQuotation} query={query}>
      {(quotation) =>
        isUndecided(quotation.status) ? (
          <QuotationForm
            initialValues={toBookingValues(quotation)}
            quotation={quotation}
            subtitle={quotations.statusUntil(quotations.statuses[quotation.status], format.date(quotation.valid_until))}
          />
        ) : (
          <Screen title={quotation.number}>
            <EmptyState
              icon="lock-outline"
              tone="muted"
              {...quotations.locked}
              action={{ label: quotations.duplicate, onPress: openDuplicate }}
            />
          </Screen>
        )
      }
    </FormLoader>
  );
}

export function QuotationFormScreen({ route }: ScreenPropsOf<'QuotationForm'>): ReactElement {
  const { quotationId, duplicateId, customerId } = route.params ?? {};
  if (quotationId) return <EditQuotationLoader quotationId={quotationId} />;
  if (duplicateId) return <DuplicateLoader sourceId={duplicateId} />;
  return <NewQuotationLoader customerId={customerId} />;
}
