import { useNavigation } from '@react-navigation/native';

import { hasAccess } from '@/navigation/access';
import { useMember } from '@/session/use-session';

import { getNewText, type Activity } from './diff';

/** Returns the function that opens the record of `activity`, unless it is deleted or beyond the member's role. */
export function useRecordOpener(activity: Activity): (() => void) | undefined {
  const { navigate } = useNavigation();
  const isOwner = hasAccess(useMember(), 'owner');
  const id = activity.entity_id;
  const openTrip = (): void => navigate('TripDetail', { tripId: activity.trip_id ?? id });

  const openers: Record<Activity['entity'], (() => void) | undefined> = {
    organization: isOwner ? () => navigate('OrgSettings') : undefined,
    member: () => navigate(isOwner ? 'MemberDetail' : 'DriverDetail', { memberId: id }),
    customer: () => navigate('CustomerDetail', { customerId: id }),
    vehicle: () => navigate('VehicleDetail', { vehicleId: id }),
    rate: () => navigate('SavedRates'),
    quotation: () => navigate('QuotationDetail', { quotationId: id }),
    trip: openTrip,
    entry: openTrip,
    cash_transfer: () => navigate('CashLedger', { memberId: getNewText(activity, 'member_id') }),
    invoice: () => navigate('InvoiceDetail', { invoiceId: id }),
  };
  return activity.action === 'delete' ? undefined : openers[activity.entity];
}
