import type { Routes } from '../http/api';
import { accountRoutes } from './accounts/routes';
import { caseRoutes } from './cases/routes';
import { commentRoutes } from './comments/routes';
import { documentRoutes } from './documents/routes';
import { eventRoutes } from './events/routes';
import { homeRoutes } from './home/routes';
import { meterRoutes } from './meters/routes';
import { notificationRoutes } from './notifications/routes';
import { packRoutes } from './packs/routes';
import { photoRoutes } from './photos/routes';
import { postRoutes } from './posts/routes';
import { propertyRoutes } from './properties/routes';
import { recoveryRoutes } from './recovery/routes';
import { renewalRoutes } from './renewals/routes';
import { repairRoutes } from './repairs/routes';
import { reportRoutes } from './reports/routes';
import { requestRoutes } from './requests/routes';
import { syncRoutes } from './sync/routes';
import { templateRoutes } from './templates/routes';
import { vendorRoutes } from './vendors/routes';
import { workingSetRoutes } from './working-set/routes';

/** The routes that need a signed-in user. */
export const appRoutes: Routes[] = [
  accountRoutes,
  caseRoutes,
  commentRoutes,
  documentRoutes,
  eventRoutes,
  homeRoutes,
  meterRoutes,
  notificationRoutes,
  packRoutes,
  photoRoutes,
  postRoutes,
  propertyRoutes,
  renewalRoutes,
  repairRoutes,
  reportRoutes,
  requestRoutes,
  syncRoutes,
  recoveryRoutes,
  templateRoutes,
  vendorRoutes,
  workingSetRoutes,
];
