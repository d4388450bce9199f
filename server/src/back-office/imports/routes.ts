import type { Routes } from '../../http/api';

export const importRoutes: Routes = () => {};
