import type { z } from 'zod';
import { memberFilter, userSchema } from './accounts';
import {
  applicationFilter,
  applicationSchema,
  moveOutFilter,
  moveOutSchema,
  taskFilter,
  taskSchema,
} from './cases';
import { commentFilter, commentSchema } from './comments';
import { eventFilter, scheduleEventSchema } from './events';
import { meterReadingFilter, meterReadingSchema } from './meters';
import { inboxItemSchema, notificationFilter } from './notifications';
import { photoFilter, photoSchema } from './photos';
import { postFilter, postSchema } from './posts';
import {
  propertyFilter,
  propertySchema,
  renewalFilter,
  renewalSchema,
  unitFilter,
  unitSchema,
} from './properties';
import { repairFilter, repairSchema } from './repairs';
import { lastVisitFilter, lastVisitSchema, reportFilter, reportSchema } from './reports';
import { approvalRequestSchema, requestFilter } from './requests';
import { templateFilter, templateSchema } from './templates';
import { vendorFilter, vendorSchema } from './vendors';
import { visitDaysFilter, visitDaysSchema } from './visit-days';

/** Every list of the API, under its path. Routes, caches and change notices share these names. */
export const resources = {
  members: { record: userSchema, filter: memberFilter },
  properties: { record: propertySchema, filter: propertyFilter },
  units: { record: unitSchema, filter: unitFilter },
  renewals: { record: renewalSchema, filter: renewalFilter },
  templates: { record: templateSchema, filter: templateFilter },
  vendors: { record: vendorSchema, filter: vendorFilter },
  applications: { record: applicationSchema, filter: applicationFilter },
  'move-outs': { record: moveOutSchema, filter: moveOutFilter },
  tasks: { record: taskSchema, filter: taskFilter },
  reports: { record: reportSchema, filter: reportFilter },
  'last-visits': { record: lastVisitSchema, filter: lastVisitFilter },
  'visit-days': { record: visitDaysSchema, filter: visitDaysFilter },
  repairs: { record: repairSchema, filter: repairFilter },
  photos: { record: photoSchema, filter: photoFilter },
  comments: { record: commentSchema, filter: commentFilter },
  'meter-readings': { record: meterReadingSchema, filter: meterReadingFilter },
  requests: { record: approvalRequestSchema, filter: requestFilter },
  posts: { record: postSchema, filter: postFilter },
  events: { record: scheduleEventSchema, filter: eventFilter },
  notifications: { record: inboxItemSchema, filter: notificationFilter },
};

export type Resource = keyof typeof resources;
export type RecordOf<Name extends Resource> = z.output<(typeof resources)[Name]['record']>;
export type FilterOf<Name extends Resource> = z.output<(typeof resources)[Name]['filter']>;

export const resourceNames = Object.keys(resources) as Resource[];

export function recordSchemaOf<Name extends Resource>(name: Name): z.ZodType<RecordOf<Name>> {
  return resources[name].record as z.ZodType as z.ZodType<RecordOf<Name>>;
}
