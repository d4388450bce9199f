import type { Routes } from '../../http/api';

export const eventRoutes: Routes = () => {};
