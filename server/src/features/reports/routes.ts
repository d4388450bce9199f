import type { Routes } from '../../http/api';

export const reportRoutes: Routes = () => {};
