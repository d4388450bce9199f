import {
  applicationNeedsAction,
  compareKeys,
  daysOfEvent,
  isOpenRepair,
  repairMatchesSearch,
  repairPriority,
  type Account,
  type FilterOf,
  type RecordOf,
  type Resource,
} from '@genba/contract';

/** How the server filters and orders a list, so that the phone can place its own writes in it. */
interface ListRules<Name extends Resource> {
  /** Filters that are not a plain match with the record's field of the same name. */
  filters?: {
    [Key in keyof FilterOf<Name>]?: (
      record: RecordOf<Name>,
      wanted: NonNullable<FilterOf<Name>[Key]>,
      account: Account,
    ) => boolean;
  };
  /** A record that no list shows. */
  hidden?: (record: RecordOf<Name>) => boolean;
  /** Without it a new record goes first. */
  compare?: (a: RecordOf<Name>, b: RecordOf<Name>) => number;
}

/** A repair that has no number yet is the newest. */
const newness = ({ number }: { number: number }): number => number || Number.MAX_SAFE_INTEGER;

const rules: { [Name in Resource]?: ListRules<Name> } = {
  repairs: {
    filters: {
      status: ({ status }, wanted) =>
        wanted === 'open' ? isOpenRepair(status) : status === wanted,
      unassigned: ({ assigneeId }, wanted) => !wanted || assigneeId === null,
      search: repairMatchesSearch,
    },
    compare: (a, b) =>
      repairPriority(b) - repairPriority(a) ||
      newness(b) - newness(a) ||
      compareKeys(b.createdAt, a.createdAt),
  },
  reports: {
    filters: {
      hasProblems: ({ checklist }, wanted) =>
        checklist.some((item) => item.result === 'problem') === wanted,
      from: ({ date }, from) => date >= from,
      to: ({ date }, to) => date <= to,
    },
    hidden: ({ voidedAt }) => voidedAt !== null,
    compare: (a, b) => compareKeys(b.date + b.createdAt, a.date + a.createdAt),
  },
  applications: {
    filters: {
      needsAction: (application, wanted) => applicationNeedsAction(application) === wanted,
    },
  },
  photos: { compare: (a, b) => compareKeys(a.takenAt + a.id, b.takenAt + b.id) },
  comments: { compare: (a, b) => compareKeys(a.createdAt, b.createdAt) },
  'meter-readings': { compare: (a, b) => compareKeys(b.readAt, a.readAt) },
  posts: {
    filters: {
      mentionsMe: ({ mentions }, wanted, { user }) => !wanted || mentions.includes(user.id),
    },
    compare: (a, b) => compareKeys(b.createdAt, a.createdAt),
  },
  requests: {
    filters: {
      box: ({ applicantId, status }, box, { user }) =>
        box === 'mine' ? applicantId === user.id : applicantId !== user.id && status === 'pending',
    },
    compare: (a, b) => compareKeys(b.createdAt, a.createdAt),
  },
  events: {
    filters: {
      from: (event, from, { company }) => daysOfEvent(event, company.timeZone).to >= from,
      to: (event, to, { company }) => daysOfEvent(event, company.timeZone).from <= to,
      assigneeIds: ({ assigneeId }, ids) => ids.some((id) => id === assigneeId),
    },
    compare: (a, b) => compareKeys(a.start, b.start),
  },
  notifications: {
    filters: { unread: ({ read }, unread) => read !== unread },
    compare: (a, b) => compareKeys(b.createdAt, a.createdAt),
  },
};

type AnyFilter = (record: unknown, wanted: unknown, account: Account) => boolean;

export function belongsInList<Name extends Resource>(
  resource: Name,
  record: RecordOf<Name>,
  filter: Partial<FilterOf<Name>>,
  account: Account,
): boolean {
  const { filters, hidden }: ListRules<Name> = rules[resource] ?? {};
  if (hidden?.(record)) return false;
  return Object.entries(filter).every(([key, wanted]) => {
    if (wanted === undefined) return true;
    const special = (filters as Record<string, AnyFilter> | undefined)?.[key];
    if (special) return special(record, wanted, account);
    return !(key in record) || record[key as keyof typeof record] === wanted;
  });
}

export function listOrderOf<Name extends Resource>(resource: Name): ListRules<Name>['compare'] {
  return rules[resource]?.compare;
}
