import {accountRoutes} from '../account/routes';
import {activityRoutes} from '../activity/routes';
import {alertRoutes} from '../alerts/routes';
import {authRoutes} from '../auth/routes';
import {codeRoutes} from '../codes/routes';
import {eventRoutes} from '../events/routes';
import {fixRoutes} from '../fixes/routes';
import {historyRoutes} from '../history/routes';
import {linkRoutes} from '../links/routes';
import {ticketRoutes} from '../tickets/routes';
import {vestRoutes} from '../vests/routes';
import {wearerRoutes} from '../wearers/routes';
import type {Route} from './route';

export const ROUTES: Route[] = [
  ...alertRoutes,
  ...eventRoutes,
  ...vestRoutes,
  ...fixRoutes,
  ...wearerRoutes,
  ...historyRoutes,
  ...activityRoutes,
  ...codeRoutes,
  ...linkRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...ticketRoutes,
];
