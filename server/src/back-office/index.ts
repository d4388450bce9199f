import { officeDocumentRoutes } from '../features/documents/routes';
import { mediaRoutes } from '../features/photos/routes';
import { officeRepairRoutes } from '../features/repairs/routes';
import { officeRequestRoutes } from '../features/requests/routes';
import type { Routes } from '../http/api';
import { exportRoutes } from './exports/routes';
import { feedRoutes } from './feed/routes';
import { importRoutes } from './imports/routes';

/** The routes under `/back-office`, which need a company's key. */
export const officeRoutes: Routes[] = [
  importRoutes,
  exportRoutes,
  feedRoutes,
  officeDocumentRoutes,
  officeRepairRoutes,
  officeRequestRoutes,
  (api) => mediaRoutes(api, (request) => request.office),
];
