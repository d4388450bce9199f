import { foldForSearch } from '@genba/contract';
import type { Reader } from '../../../scope/scope';
import { foldCode, withoutLeadingZeros } from '../../cells/text';

export interface Person {
  id: string;
  loginId: string;
  displayName: string;
  isActive: number;
}

const HONORIFIC = /\s*(さん|様|氏|君|くん|主任|係長|課長|部長|店長)$/;

/** Which part of a name is the surname depends on its language, so either end may be. */
function hasSurname({ displayName }: Person, folded: string): boolean {
  const parts = displayName.trim().split(/\s+/).map(foldForSearch);
  const [whole = ''] = parts;
  if (parts.length > 1)
    return whole === folded || (/^[a-z]/.test(whole) && parts.at(-1) === folded);
  // Without a space, 佐藤 is the start of 佐藤花, and one letter is too little to go by.
  return /^\p{Script=Han}{2,}$/u.test(folded) && whole.startsWith(folded);
}

/** A company's accounts, by the ways in which files name them. */
export class People {
  private readonly found = new Map<string, Person[]>();

  constructor(private readonly people: Person[]) {}

  /** By login ID, else by full name, else by surname. Disabled accounts are among them. */
  named(typed: string): Person[] {
    let named = this.found.get(typed);
    if (!named) this.found.set(typed, (named = this.search(typed)));
    return named;
  }

  /** The account whose login ID differs only in leading zeros. */
  lookalike(typed: string): Person | undefined {
    const bare = withoutLeadingZeros(foldCode(typed));
    return this.people.find(({ loginId }) => withoutLeadingZeros(foldCode(loginId)) === bare);
  }

  private search(typed: string): Person[] {
    const name = foldForSearch(typed.replace(HONORIFIC, ''));
    const ways: ((person: Person) => boolean)[] = [
      ({ loginId }) => foldCode(loginId) === foldCode(typed),
      ({ displayName }) => [foldForSearch(typed), name].includes(foldForSearch(displayName)),
      (person) => hasSurname(person, name),
    ];
    const way = ways.find((fits) => this.people.some(fits));
    return way ? this.people.filter(way) : [];
  }
}

/** A leaver's name passes to whoever now has it. */
export function activeFirst(named: Person[]): Person[] {
  const active = named.filter(({ isActive }) => isActive);
  return active.length > 0 ? active : named;
}

export async function loadPeople({ db }: Reader): Promise<People> {
  const columns = ['id', 'loginId', 'displayName', 'isActive'] as const;
  return new People(await db.selectFrom('users').select(columns).orderBy('loginKey').execute());
}
