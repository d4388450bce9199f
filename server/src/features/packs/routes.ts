import type { Routes } from '../../http/api';

export const packRoutes: Routes = () => {};
