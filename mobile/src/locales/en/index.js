import admin from './admin.json';
import billing from './billing.json';
import chart from './chart.json';
import common from './common.json';
import consults from './consults.json';
import encounter from './encounter.json';
import orders from './orders.json';
import pharmacy from './pharmacy.json';
import registration from './registration.json';
import search from './search.json';
import session from './session.json';
import sync from './sync.json';
import vitals from './vitals.json';

export const bundles = [
  admin,
  billing,
  chart,
  common,
  consults,
  encounter,
  orders,
  pharmacy,
  registration,
  search,
  session,
  sync,
  vitals,
];
