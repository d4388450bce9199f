import type { Routes } from '../../http/api';

export const documentRoutes: Routes = () => {};

export const officeDocumentRoutes: Routes = () => {};
