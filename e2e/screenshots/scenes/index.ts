import type { Scene } from '../scene';
import { ACCOUNT_SCENES } from './account';
import { DRIVER_SCENES } from './driver';
import { EXTREME_SCENES } from './extreme';
import { HINDI_SCENES } from './hindi';
import { REPORT_SCENES } from './reports';
import { SALES_SCENES } from './sales';
import { TEAM_SCENES } from './team';
import { TRIP_SCENES } from './trips';

export const SCENES_BY_AREA: Record<string, Scene[]> = {
  account: ACCOUNT_SCENES,
  sales: SALES_SCENES,
  trips: TRIP_SCENES,
  driver: DRIVER_SCENES,
  team: TEAM_SCENES,
  reports: REPORT_SCENES,
  extreme: EXTREME_SCENES,
  hindi: HINDI_SCENES,
};
