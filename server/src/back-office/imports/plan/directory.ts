import { foldForSearch } from '@genba/contract';
import type { Reader } from '../../../scope/scope';
import { foldCode, withoutLeadingZeros } from '../../cells/text';
import { fieldNames, type AnyEntry, type Draft, type Kind, type Selection } from '../../kinds/kind';
import { rowMessages, type Wording } from '../../messages';
import type { Row } from '../rows/rows';

const FEW_PROPERTIES = 500;
const COMMON_AREA = /^(共[用有](部分?)?|common( areas?)?|[-ー―])$/i;

/** Records by code, and for a code that is not there, the reason to give. */
class CodeIndex<Record> {
  private readonly records = new Map<string, Record>();
  private lookalikes?: Map<string, Record>;

  constructor(records: Record[], keyOf: (record: Record) => string) {
    for (const record of records) this.records.set(keyOf(record), record);
  }

  get(key: string): Record | undefined {
    return this.records.get(key);
  }

  /** The record whose code differs only in leading zeros. */
  lookalike(key: string): Record | undefined {
    this.lookalikes ??= new Map(
      [...this.records].map(([own, record]) => [withoutLeadingZeros(own), record]),
    );
    return this.lookalikes.get(withoutLeadingZeros(key));
  }
}

export interface Directory {
  selection: Selection;
  /** Gives the entry the ids, names and stored spelling of the records that it names. */
  resolve(draft: Draft<AnyEntry>): void;
}

const notFound = (lookalike: string | undefined, unknown: Wording): Wording =>
  lookalike ? rowMessages.lostZeros(lookalike) : unknown;

/** Loads the properties, units and people that these rows can name. */
export async function openDirectory({ db }: Reader, kind: Kind, rows: Row[]): Promise<Directory> {
  const refersTo = (target: string): boolean =>
    fieldNames(kind, ({ refers }) => refers === target).length > 0;
  const [hasProperty, hasUnit, hasUser] = ['property', 'unit', 'user'].map(refersTo);
  const mayLackUnit = kind.fields.unitNumber?.use === 'optional';
  const properties = new CodeIndex(
    hasProperty
      ? await db.selectFrom('properties').select(['id', 'code', 'name', 'nameKana']).execute()
      : [],
    ({ code }) => foldCode(code),
  );
  const codes = [...new Set(rows.map(({ given }) => given.propertyCode))];
  const propertyIds =
    codes.length > 0 && codes.length <= FEW_PROPERTIES && codes.every(Boolean)
      ? codes.map((code) => properties.get(foldCode(String(code)))?.id ?? '')
      : undefined;

  const unitKey = (propertyId: unknown, number: string): string =>
    `${String(propertyId)}\0${foldCode(number)}`;
  const needsUnits = hasUnit && rows.some(({ given }) => given.unitNumber ?? given.propertyCode);
  let unitQuery = db.selectFrom('units').select(['id', 'propertyId', 'number']);
  if (propertyIds) unitQuery = unitQuery.where('propertyId', 'in', propertyIds);
  const units = new CodeIndex(needsUnits ? await unitQuery.execute() : [], (unit) =>
    unitKey(unit.propertyId, unit.number),
  );
  const users = await db
    .selectFrom('users')
    .select(['id', 'loginId', 'displayName', 'isActive'])
    .execute();
  const logins = new CodeIndex(users, ({ loginId }) => foldCode(loginId));
  const namesakes = new Map<string, typeof users>();
  for (const user of users) {
    const name = foldForSearch(user.displayName);
    namesakes.set(name, [...(namesakes.get(name) ?? []), user]);
  }

  function resolveProperty({ before, after, error }: Draft<AnyEntry>): void {
    if (typeof after.propertyCode !== 'string') {
      after.propertyId = null;
      return;
    }
    const key = foldCode(after.propertyCode);
    const lookalike = properties.get(key) ? undefined : properties.lookalike(key);
    // A record's own code is still plain to see once Excel has dropped its zeros.
    const property =
      lookalike && lookalike.id === before?.propertyId ? lookalike : properties.get(key);
    if (!property) error('propertyCode', notFound(lookalike?.code, rowMessages.unknownProperty));
    after.propertyId = property?.id ?? null;
    after.propertyCode = property?.code ?? after.propertyCode;
    if ('propertyName' in after) after.propertyName = property?.name;
    if (kind.isSearched) after.propertyNameKana = property?.nameKana ?? null;
  }

  function resolveUnit({ before, after, error }: Draft<AnyEntry>): void {
    if (after.unitNumber === before?.unitNumber && after.propertyId === before?.propertyId) return;
    after.unitId = null;
    if (typeof after.unitNumber !== 'string' || !after.propertyId) return;
    const key = unitKey(after.propertyId, after.unitNumber);
    const lookalike = units.get(key) ? undefined : units.lookalike(key);
    const unit = lookalike && lookalike.id === before?.unitId ? lookalike : units.get(key);
    if (unit) Object.assign(after, { unitId: unit.id, unitNumber: unit.number });
    else if (mayLackUnit && COMMON_AREA.test(after.unitNumber)) after.unitNumber = null;
    else error('unitNumber', notFound(lookalike?.number, rowMessages.unknownUnit));
  }

  function resolveAssignee({ before, after, error, warn }: Draft<AnyEntry>): void {
    after.assigneeId ??= null;
    if (typeof after.assignee !== 'string' || after.assignee === before?.assignee) return;
    const key = foldCode(after.assignee);
    const named = namesakes.get(foldForSearch(after.assignee)) ?? [];
    const user = logins.get(key) ?? (named.length === 1 ? named[0] : undefined);
    if (!user) {
      const unknown = named.length > 1 ? rowMessages.sharedName : rowMessages.unknownUser;
      return error('assignee', notFound(logins.lookalike(key)?.loginId, unknown));
    }
    if (!user.isActive && user.id !== before?.assigneeId)
      warn('assignee', rowMessages.disabledAssignee);
    Object.assign(after, {
      assignee: user.loginId,
      assigneeId: user.id,
      assigneeName: user.displayName,
    });
  }

  return {
    selection: { rows: rows.map(({ given }) => given), propertyIds },
    resolve(draft) {
      if (hasProperty) resolveProperty(draft);
      if (hasUnit) resolveUnit(draft);
      if (hasUser) resolveAssignee(draft);
    },
  };
}
