import { foldForSearch, type User } from '@genba/contract';

const TYPED_MENTION = /[@＠]([^\s@＠]{0,20})$/;
/** Kana that are not converted yet, perhaps with the start of the next one in romaji. */
const READING = /^[ぁ-ゖ-]{1,8}[a-z]{0,2}$/;

/** The `@…` that is being typed, and its place in the text. */
export interface TypedMention {
  start: number;
  end: number;
  name: string;
}

/** Judged by where the text changed: during composition the reported caret lags behind it. */
export function typedMention(before: string, after: string): TypedMention | null {
  const shortest = Math.min(before.length, after.length);
  let unchanged = 0;
  while (unchanged < shortest && before.at(-1 - unchanged) === after.at(-1 - unchanged)) {
    unchanged += 1;
  }
  const end = after.length - unchanged;
  const match = TYPED_MENTION.exec(after.slice(0, end));
  return match && { start: match.index, end, name: match[1] ?? '' };
}

/** Members have no stored reading, so a reading that matches nobody offers everyone. */
export function mentionCandidates(members: User[], { name }: TypedMention): User[] {
  const wanted = foldForSearch(name);
  const matches = members.filter(({ displayName, loginId }) =>
    [displayName, loginId].some((known) => foldForSearch(known).includes(wanted)),
  );
  return matches.length === 0 && READING.test(wanted) ? members : matches;
}

export function withMention(text: string, { start, end }: TypedMention, member: User): string {
  return `${text.slice(0, start)}@${member.displayName} ${text.slice(end)}`;
}
