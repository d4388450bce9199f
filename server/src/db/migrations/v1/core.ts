import { companyTable, references, searchedInSqlite } from '../ddl';

const property = references('propertyId', 'properties');
const unit = references('unitId', 'units');
const assignee = references('assigneeId', 'users');

export const coreSchema: string[] = [
  `create table "companies" (
    "id" text primary key, "code" text not null unique, "name" text not null,
    "timeZone" text not null, "language" text not null,
    "epoch" text not null, "lastChange" bigint not null default 0, "createdAt" text not null)`,

  `create table "signInAttempts" (
    "account" text primary key, "count" integer not null, "since" text not null)`,

  companyTable(
    'users',
    `"loginId" text not null, "loginKey" text not null, "displayName" text not null,
    "displayNameKana" text, "role" text not null, "isActive" integer not null,
    "disabledByCommand" integer not null default 0, "passwordHash" text,
    "mutedPushKinds" text not null default '[]', unique ("companyId", "loginKey")`,
  ),

  companyTable(
    'sessions',
    `"userId" text not null, "tokenHash" text not null unique, "lastUsedAt" text not null,
    "ended" integer not null default 0, ${references('userId', 'users')}`,
  ),
  `create index "sessionsByUser" on "sessions" ("companyId", "userId")`,

  companyTable('apiKeys', `"name" text, "keyHash" text not null unique, "createdAt" text not null`),

  companyTable('receipts', `"kind" text not null, "fingerprint" text not null`, ['kind', 'id']),

  `create table "changes" (
    "companyId" text not null references "companies" ("id"), "position" bigint not null,
    "type" text not null, "recordId" text not null, "at" text not null,
    "stale" text not null, "propertyIds" text not null,
    "onlyUserId" text, "alsoApprovers" integer not null, "forOffice" integer not null,
    "data" text not null, primary key ("companyId", "position"))`,

  companyTable(
    'history',
    `"recordType" text not null, "recordId" text not null, "step" integer not null,
    "action" text not null, "actorId" text, "at" text not null, "edits" text not null,
    ${references('actorId', 'users')}`,
    ['recordType', 'recordId', 'step'],
  ),

  companyTable(
    'properties',
    `"code" text not null, "sortKey" text not null, "name" text not null, "nameKana" text,
    "address" text not null, "lat" double precision, "lng" double precision, "assigneeId" text,
    "accessNotes" text, "patrolEveryDays" integer, "cleaningEveryDays" integer,
    "archived" integer not null default 0,
    "unitCount" integer not null default 0, "occupiedCount" integer not null default 0,
    unique ("companyId", "code"), ${assignee}`,
  ),
  `create index "propertiesByAssignee" on "properties" ("companyId", "assigneeId", "sortKey", "id")`,
  `create index "archivedProperties" on "properties" ("companyId", "id") where "archived" = 1`,
  `create index "propertiesInOrder" on "properties" ("companyId", "sortKey", "id")`,

  companyTable(
    'units',
    `"propertyId" text not null, "number" text not null, "sortKey" text not null, "layout" text,
    "rentYen" bigint, "commonFeeYen" bigint, "depositYen" bigint, "status" text not null,
    "tenantLabel" text, "contractStart" text, "contractEnd" text, "renewalDate" text,
    "renewedFor" text, "archived" integer not null default 0,
    unique ("companyId", "propertyId", "number"), ${property}`,
  ),
  `create index "unitsInOrder" on "units" ("companyId", "propertyId", "sortKey", "id")`,
  `create index "unitsByRenewal" on "units" ("companyId", "renewalDate", "id", "status", "archived", "renewedFor", "propertyId")`,

  companyTable(
    'templates',
    `"kind" text not null, "propertyId" text, "titles" text not null, ${property}`,
  ),

  companyTable(
    'applications',
    `"code" text not null, "propertyId" text not null, "unitId" text not null,
    "applicantLabel" text not null, "status" text not null, "moveInDate" text not null,
    "assigneeId" text, unique ("companyId", "code"), ${property}, ${unit}, ${assignee}`,
  ),
  `create index "applicationsByDate" on "applications" ("companyId", "moveInDate", "id")`,
  `create index "openApplications" on "applications" ("companyId", "moveInDate", "id") where "status" in ('received', 'screening', 'contracted')`,
  `create index "applicationsByProperty" on "applications" ("companyId", "propertyId", "moveInDate", "id")`,

  companyTable(
    'moveOuts',
    `"code" text not null, "propertyId" text not null, "unitId" text not null,
    "status" text not null, "moveOutDate" text not null, "assigneeId" text,
    unique ("companyId", "code"), ${property}, ${unit}, ${assignee}`,
  ),
  `create index "moveOutsByDate" on "moveOuts" ("companyId", "moveOutDate", "id")`,
  `create index "openMoveOuts" on "moveOuts" ("companyId", "moveOutDate", "id") where "status" != 'closed'`,
  `create index "moveOutsByProperty" on "moveOuts" ("companyId", "propertyId", "moveOutDate", "id")`,

  companyTable(
    'tasks',
    `"parentType" text not null, "parentId" text not null, "title" text not null,
    "order" integer not null, "doneAt" text, "doneBy" text, "toggledAt" text,
    ${references('doneBy', 'users')}`,
  ),
  `create index "tasksByCase" on "tasks" ("companyId", "parentId", "order", "doneAt")`,

  companyTable(
    'reports',
    `"code" text, "version" integer not null, "propertyId" text not null, "kind" text not null,
    "date" text not null, "authorUserId" text, "checklist" text not null,
    "problemCount" integer not null, "note" text not null, "photoIds" text not null,
    "voidedAt" text, "createdAt" text not null,
    unique ("companyId", "code"), ${property}, ${references('authorUserId', 'users')}`,
  ),
  `create index "reportsByDate" on "reports" ("companyId", "date", "createdAt", "id")`,
  `create index "reportsByProperty" on "reports" ("companyId", "propertyId", "kind", "date", "createdAt")`,
  `create index "reportsByPropertyDate" on "reports" ("companyId", "propertyId", "date", "createdAt", "id")`,
  `create index "reportsByAuthor" on "reports" ("companyId", "authorUserId", "date", "createdAt", "id") where "authorUserId" is not null`,
  `create index "vendorReports" on "reports" ("companyId", "date", "createdAt", "id") where "authorUserId" is null`,
  `create index "reportsWithProblems" on "reports" ("companyId", "date", "createdAt", "id") where "problemCount" > 0`,

  companyTable(
    'repairs',
    `"number" integer not null, "code" text, "version" integer not null,
    "propertyId" text not null, "unitId" text, "place" text, "category" text not null,
    "urgency" text not null, "description" text not null, "status" text not null,
    "priority" integer not null, "searchText" text not null, "assigneeId" text,
    "reporterName" text, "reporterPhone" text, "mayEnter" integer, "contractor" text,
    "visitDate" text, "reportId" text, "reportItemId" text, "photoIds" text not null,
    "createdBy" text, "createdAt" text not null, "updatedAt" text not null,
    unique ("companyId", "number"), ${property}, ${unit}, ${assignee},
    ${references('reportId', 'reports')}, ${references('createdBy', 'users')}`,
  ),
  `create index "repairsInOrder" on "repairs" ("companyId", "priority", "number"${searchedInSqlite('searchText')})`,
  `create index "repairsByStatus" on "repairs" ("companyId", "status", "priority", "number")`,
  `create index "repairsByUrgency" on "repairs" ("companyId", "urgency", "priority", "number")`,
  `create index "repairsByAssignee" on "repairs" ("companyId", "assigneeId", "priority", "number") where "assigneeId" is not null`,
  `create index "unassignedRepairs" on "repairs" ("companyId", "priority", "number") where "assigneeId" is null`,
  `create index "repairsByProperty" on "repairs" ("companyId", "propertyId", "priority", "number")`,
  `create unique index "repairsByCode" on "repairs" ("companyId", "code") where "code" is not null`,
  `create index "repairsByReport" on "repairs" ("companyId", "reportId") where "reportId" is not null`,

  companyTable(
    'photos',
    `"parentType" text, "parentId" text, "fileKey" text not null, "uploaderUserId" text,
    "takenAt" text not null, "width" integer not null, "height" integer not null,
    "phase" text, "caption" text, "marks" text not null, "createdAt" text not null,
    "removedAt" text, "removedBy" text,
    ${references('uploaderUserId', 'users')}, ${references('removedBy', 'users')}`,
  ),
  `create index "photosByParent" on "photos" ("companyId", "parentId", "takenAt", "id")`,
  `create index "photosByTime" on "photos" ("companyId", "takenAt")`,

  companyTable(
    'awaitedPhotos',
    `"parentType" text not null, "parentId" text not null, "uploaderUserId" text,
    ${references('uploaderUserId', 'users')}`,
  ),

  companyTable(
    'comments',
    `"parentType" text not null, "parentId" text not null, "authorId" text not null,
    "body" text not null, "createdAt" text not null, ${references('authorId', 'users')}`,
  ),
  `create index "commentsByParent" on "comments" ("companyId", "parentId", "createdAt", "id")`,

  companyTable(
    'meterReadings',
    `"propertyId" text not null, "unitId" text not null, "meterType" text not null,
    "scaledValue" bigint not null, "replaced" integer not null, "readAt" text not null,
    "photoId" text, "readBy" text,
    ${property}, ${unit}, ${references('photoId', 'photos')}, ${references('readBy', 'users')}`,
  ),
  `create index "readingsByMeter" on "meterReadings" ("companyId", "unitId", "meterType", "readAt", "id")`,
  `create index "readingsByProperty" on "meterReadings" ("companyId", "propertyId", "readAt", "id")`,
  `create index "readingsByType" on "meterReadings" ("companyId", "meterType", "readAt", "id")`,
  `create index "readingsByTime" on "meterReadings" ("companyId", "readAt", "id")`,

  companyTable(
    'requests',
    `"type" text not null, "applicantId" text not null, "amountYen" integer, "leaveFrom" text,
    "leaveTo" text, "reason" text not null, "status" text not null, "approverId" text,
    "decisionComment" text, "decidedAt" text, "submittedAt" text, "createdAt" text not null,
    ${references('applicantId', 'users')}, ${references('approverId', 'users')}`,
  ),
  `create index "requestsByTime" on "requests" ("companyId", "createdAt", "id")`,
  `create index "requestsByApplicant" on "requests" ("companyId", "applicantId", "createdAt", "id")`,
  `create index "requestsByStatus" on "requests" ("companyId", "status", "createdAt", "id")`,

  companyTable(
    'attachments',
    `"requestId" text not null, "fileKey" text not null, "fileName" text not null,
    "mime" text not null, "sizeBytes" integer not null, "createdAt" text not null,
    ${references('requestId', 'requests')}`,
  ),
  `create index "attachmentsByRequest" on "attachments" ("companyId", "requestId")`,

  companyTable(
    'posts',
    `"propertyId" text, "unitId" text, "authorId" text not null, "body" text not null,
    "mentions" text not null, "photoIds" text not null, "doneAt" text, "doneBy" text,
    "createdAt" text not null, ${property}, ${unit},
    ${references('authorId', 'users')}, ${references('doneBy', 'users')}`,
  ),
  `create index "postsByTime" on "posts" ("companyId", "createdAt", "id")`,
  `create index "donePosts" on "posts" ("companyId", "createdAt", "id") where "doneAt" is not null`,
  `create index "openPosts" on "posts" ("companyId", "createdAt", "id") where "doneAt" is null`,
  `create index "postsByProperty" on "posts" ("companyId", "propertyId", "createdAt", "id")`,

  companyTable(
    'mentions',
    `"userId" text not null, "createdAt" text not null,
    ${references('id', 'posts')}, ${references('userId', 'users')}`,
    ['userId', 'createdAt', 'id'],
  ),

  companyTable(
    'reactions',
    `"postId" text not null, "userId" text not null, "emoji" text not null,
    ${references('postId', 'posts')}, ${references('userId', 'users')}`,
    ['postId', 'userId', 'emoji'],
  ),

  companyTable(
    'events',
    `"code" text, "title" text not null, "start" text not null, "end" text not null,
    "allDay" integer not null, "propertyId" text, "assigneeId" text,
    "description" text not null, "createdBy" text,
    unique ("companyId", "code"), ${property}, ${assignee}, ${references('createdBy', 'users')}`,
  ),
  `create index "eventsByStart" on "events" ("companyId", "start", "id", "end")`,
  `create index "eventsByProperty" on "events" ("companyId", "propertyId", "start", "id")`,
  `create index "spanningEvents" on "events" ("companyId", "end", "start") where substr("start", 1, 9) != substr("end", 1, 9)`,
  `create index "eventsByAssignee" on "events" ("companyId", "assigneeId", "end")`,

  companyTable(
    'notifications',
    `"userId" text not null, "kind" text not null, "targetType" text not null,
    "targetId" text not null, "notice" text not null, "read" integer not null default 0,
    "createdAt" text not null, ${references('userId', 'users')}`,
  ),
  `create index "notificationsByUser" on "notifications" ("companyId", "userId", "createdAt", "id")`,
];
