import type { Routes } from '../../http/api';

export const templateRoutes: Routes = () => {};
