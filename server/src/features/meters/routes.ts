import type { Routes } from '../../http/api';

export const meterRoutes: Routes = () => {};
