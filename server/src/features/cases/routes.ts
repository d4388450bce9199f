import type { Routes } from '../../http/api';

export const caseRoutes: Routes = () => {};
