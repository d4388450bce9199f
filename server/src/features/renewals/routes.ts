import type { Routes } from '../../http/api';

export const renewalRoutes: Routes = () => {};
