export type { Delivery, Shown } from '@/services/records/changes';
