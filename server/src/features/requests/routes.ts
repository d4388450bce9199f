import type { Routes } from '../../http/api';

export const requestRoutes: Routes = () => {};
