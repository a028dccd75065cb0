import { adminRoutes } from './admin';
import { billingRoutes } from './billing';
import { chartRoutes } from './chart';
import { consultsRoutes } from './consults';
import { ordersRoutes } from './orders';
import { pharmacyRoutes } from './pharmacy';
import { registrationRoutes } from './registration';
import { searchRoutes } from './search';
import { sessionRoutes } from './session';
import { syncRoutes } from './sync';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {string} [path] The deep link, after `selasar://`.
 * @property {string[]} [roles] The member needs one of these.
 * @property {string[]} [modules] The facility needs one of these.
 * @property {boolean} [isModal] Slides up from the bottom.
 * @property {boolean} [isOpenToNonMembers] Also reachable by a signed-in user without a facility.
 */

/** @type {Route[]} The first route is the start of a user without a facility. */
export const routes = [
  ...sessionRoutes,
  ...chartRoutes,
  ...searchRoutes,
  ...registrationRoutes,
  ...ordersRoutes,
  ...pharmacyRoutes,
  ...billingRoutes,
  ...consultsRoutes,
  ...syncRoutes,
  ...adminRoutes,
];
