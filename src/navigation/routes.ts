import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The filters of a trip list. They travel in deep links, so each is a string. */
export interface TripListParams {
  q?: string;
  /** One status, or several separated by commas. */
  status?: string;
  /** Inclusive calendar dates (YYYY-MM-DD). */
  from?: string;
  to?: string;
  customerId?: string;
  driverId?: string;
  vehicleId?: string;
  scope?: 'current' | 'today' | 'upcoming' | 'past' | 'overdue' | 'due';
}

/** Screens that are a tab for one role and a stacked screen for the other. */
export type TabParamList = {
  Dashboard: undefined;
  Trips: { view?: 'list' | 'schedule'; date?: string } | undefined;
  Quotations: { status?: string } | undefined;
  LiveMap: undefined;
  More: undefined;
  MyTrips: undefined;
  MyCash: undefined;
  Profile: undefined;
};

export type MemberParamList = TabParamList & {
  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string } | undefined;
  QuotationDetail: { quotationId: string };
  QuotationForm: { quotationId?: string; customerId?: string; duplicateId?: string } | undefined;
  SavedRates: undefined;
  TripList: TripListParams | undefined;
  TripDetail: { tripId: string; tab?: 'timeline' | 'money' | 'map' };
  BookingForm: { tripId?: string; customerId?: string; date?: string } | undefined;
  TripPrice: { tripId: string };
  Fleet: { tab?: 'vehicles' | 'drivers' } | undefined;
  VehicleDetail: { vehicleId: string };
  VehicleForm: { vehicleId?: string } | undefined;
  DriverDetail: { memberId: string };
  Earnings: undefined;
  Dues: undefined;
  CustomerDues: { customerId: string; age?: string };
  DriverCash: undefined;
  CashLedger: { memberId: string };
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
  Activity: { tripId?: string; memberId?: string; action?: 'reject' } | undefined;
  Members: undefined;
  MemberDetail: { memberId: string };
  MemberForm: { role?: 'admin' | 'driver' } | undefined;
  OrgSettings: undefined;
  BusinessProfile: undefined;
  Sync: undefined;
  DeleteAccount: undefined;
};

/** Screens shown before the user has an organization. */
export type OnboardingParamList = {
  SignIn: undefined;
  Welcome: undefined;
  CreateOrganization: undefined;
  WaitingForInvite: undefined;
};

export type RootParamList = MemberParamList &
  OnboardingParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export interface ScreenPropsOf<Name extends keyof RootParamList> {
  route: RouteProp<RootParamList, Name>;
  navigation: NativeStackNavigationProp<RootParamList, Name>;
}

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends AppParamList {}
  }
}
