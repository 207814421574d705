import type { ComponentType } from 'react';

import { ActivityScreen } from '@/features/activity/activity-screen';
import { BookingFormScreen } from '@/features/bookings/booking-form-screen';
import { TripListScreen } from '@/features/bookings/trip-list-screen';
import { TripPriceScreen } from '@/features/bookings/trip-price-screen';
import { TripsScreen } from '@/features/bookings/trips-screen';
import { CashLedgerScreen } from '@/features/cash/cash-ledger-screen';
import { DriverCashScreen } from '@/features/cash/driver-cash-screen';
import { MyCashScreen } from '@/features/cash/my-cash-screen';
import { CustomerDetailScreen } from '@/features/customers/customer-detail-screen';
import { CustomerFormScreen } from '@/features/customers/customer-form-screen';
import { CustomersScreen } from '@/features/customers/customers-screen';
import { DashboardScreen } from '@/features/dashboard/dashboard-screen';
import { CustomerDuesScreen } from '@/features/dues/customer-dues-screen';
import { DuesScreen } from '@/features/dues/dues-screen';
import { EarningsScreen } from '@/features/earnings/earnings-screen';
import { DriverDetailScreen } from '@/features/fleet/driver-detail-screen';
import { FleetScreen } from '@/features/fleet/fleet-screen';
import { VehicleDetailScreen } from '@/features/fleet/vehicle-detail-screen';
import { VehicleFormScreen } from '@/features/fleet/vehicle-form-screen';
import { InvoiceDetailScreen } from '@/features/invoices/invoice-detail-screen';
import { InvoicesScreen } from '@/features/invoices/invoices-screen';
import { LiveMapScreen } from '@/features/live-map/live-map-screen';
import { MemberDetailScreen } from '@/features/members/member-detail-screen';
import { MemberFormScreen } from '@/features/members/member-form-screen';
import { MembersScreen } from '@/features/members/members-screen';
import { MoreScreen } from '@/features/more/more-screen';
import { MyTripsScreen } from '@/features/my-trips/my-trips-screen';
import { DeleteAccountScreen } from '@/features/profile/delete-account-screen';
import { ProfileScreen } from '@/features/profile/profile-screen';
import { QuotationDetailScreen } from '@/features/quotations/quotation-detail-screen';
import { QuotationFormScreen } from '@/features/quotations/quotation-form-screen';
import { QuotationsScreen } from '@/features/quotations/quotations-screen';
import { SavedRatesScreen } from '@/features/rates/saved-rates-screen';
import { BusinessProfileScreen } from '@/features/settings/business-profile-screen';
import { OrgSettingsScreen } from '@/features/settings/org-settings-screen';
import { SyncScreen } from '@/features/sync/sync-screen';
import { TripDetailScreen } from '@/features/trips/trip-detail-screen';

import type { Access } from './access';
import type { MemberParamList, ScreenPropsOf } from './routes';

export type ScreenName = keyof MemberParamList;

interface ScreenDefinition<Name extends ScreenName> {
  /** The deep link, after `tourmile://`. */
  path: string;
  access: Access;
  component: ComponentType<ScreenPropsOf<Name>>;
}

/** Every screen of a signed-in member. */
export const SCREENS: { [Name in ScreenName]: ScreenDefinition<Name> } = {
  Dashboard: { path: 'dashboard', access: 'office', component: DashboardScreen },
  Trips: { path: 'trips', access: 'office', component: TripsScreen },
  Quotations: { path: 'quotations', access: 'office', component: QuotationsScreen },
  LiveMap: { path: 'live-map', access: 'office', component: LiveMapScreen },
  More: { path: 'more', access: 'office', component: MoreScreen },
  MyTrips: { path: 'my-trips', access: 'driving', component: MyTripsScreen },
  MyCash: { path: 'my-cash', access: 'driving', component: MyCashScreen },
  Profile: { path: 'profile', access: 'member', component: ProfileScreen },
  Customers: { path: 'customers', access: 'office', component: CustomersScreen },
  CustomerDetail: { path: 'customers/:customerId', access: 'office', component: CustomerDetailScreen },
  CustomerForm: { path: 'customers/form/:customerId?', access: 'office', component: CustomerFormScreen },
  QuotationDetail: { path: 'quotations/:quotationId', access: 'office', component: QuotationDetailScreen },
  QuotationForm: { path: 'quotations/form/:quotationId?', access: 'office', component: QuotationFormScreen },
  SavedRates: { path: 'rates', access: 'office', component: SavedRatesScreen },
  TripList: { path: 'trips/search', access: 'office', component: TripListScreen },
  TripDetail: { path: 'trips/:tripId', access: 'member', component: TripDetailScreen },
  BookingForm: { path: 'trips/form/:tripId?', access: 'office', component: BookingFormScreen },
  TripPrice: { path: 'trips/:tripId/price', access: 'office', component: TripPriceScreen },
  Fleet: { path: 'fleet', access: 'office', component: FleetScreen },
  VehicleDetail: { path: 'vehicles/:vehicleId', access: 'office', component: VehicleDetailScreen },
  VehicleForm: { path: 'vehicles/form/:vehicleId?', access: 'office', component: VehicleFormScreen },
  DriverDetail: { path: 'drivers/:memberId', access: 'office', component: DriverDetailScreen },
  Earnings: { path: 'earnings', access: 'office', component: EarningsScreen },
  Dues: { path: 'dues', access: 'office', component: DuesScreen },
  CustomerDues: { path: 'dues/:customerId', access: 'office', component: CustomerDuesScreen },
  DriverCash: { path: 'cash', access: 'office', component: DriverCashScreen },
  CashLedger: { path: 'cash/:memberId', access: 'office', component: CashLedgerScreen },
  Invoices: { path: 'invoices', access: 'office', component: InvoicesScreen },
  InvoiceDetail: { path: 'invoices/:invoiceId', access: 'office', component: InvoiceDetailScreen },
  Activity: { path: 'activity', access: 'office', component: ActivityScreen },
  Members: { path: 'members', access: 'owner', component: MembersScreen },
  MemberDetail: { path: 'members/:memberId', access: 'owner', component: MemberDetailScreen },
  MemberForm: { path: 'members/form', access: 'owner', component: MemberFormScreen },
  OrgSettings: { path: 'settings', access: 'owner', component: OrgSettingsScreen },
  BusinessProfile: { path: 'settings/business', access: 'owner', component: BusinessProfileScreen },
  Sync: { path: 'sync', access: 'member', component: SyncScreen },
  DeleteAccount: { path: 'delete-account', access: 'member', component: DeleteAccountScreen },
};

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];
