import type { Catalog } from '../catalogs';
import { activity } from './activity';
import { auth } from './auth';
import { bookings } from './bookings';
import { cash } from './cash';
import { common } from './common';
import { customers } from './customers';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { dues } from './dues';
import { earnings } from './earnings';
import { entries } from './entries';
import { errors } from './errors';
import { fleet } from './fleet';
import { invoices } from './invoices';
import { liveMap } from './live-map';
import { location } from './location';
import { members } from './members';
import { more } from './more';
import { myTrips } from './my-trips';
import { photos } from './photos';
import { pricing } from './pricing';
import { profile } from './profile';
import { quotations } from './quotations';
import { rates } from './rates';
import { schedule } from './schedule';
import { settings } from './settings';
import { sync } from './sync';
import { trips } from './trips';

export const hi: Catalog = {
  activity,
  errors,
  auth,
  bookings,
  cash,
  common,
  customers,
  dashboard,
  documents,
  dues,
  earnings,
  entries,
  fleet,
  invoices,
  liveMap,
  location,
  members,
  more,
  myTrips,
  photos,
  pricing,
  profile,
  quotations,
  rates,
  schedule,
  settings,
  sync,
  trips,
};
