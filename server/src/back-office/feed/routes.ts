import type { Routes } from '../../http/api';

export const feedRoutes: Routes = () => {};
