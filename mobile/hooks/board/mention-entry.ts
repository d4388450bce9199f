import type { PostInput, User } from '@genba/contract';
import { useRef, useState, type RefObject } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useTeammates } from './members';
import { mentionCandidates, typedMention, withMention, type TypedMention } from './mentions';
import type { PostValues } from './post-form';

export interface MentionEntry {
  body: string;
  fault: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  /** Those who match the `@…` that is being typed. */
  candidates: User[];
  pick: (member: User) => void;
  mentions: string[];
  setMentions: (ids: string[]) => void;
}

/** A post's text and mentions. The text is rewritten only while the input is not focused, so never mid-composition. */
export function useMentionEntry(
  { control, getValues }: UseFormReturn<PostValues, unknown, PostInput>,
  input: RefObject<TextInput | null>,
): MentionEntry {
  const teammates = useTeammates();
  const { field: body, fieldState } = useController({ control, name: 'body' });
  const { field: mentions } = useController({ control, name: 'mentions' });
  const [typed, setTyped] = useState<TypedMention | null>(null);
  const picked = useRef<User | null>(null);

  function onChangeText(text: string): void {
    const before = getValues('body');
    if (text === before) return;
    setTyped(typedMention(before, text));
    body.onChange(text);
  }

  function completeName(): void {
    const member = picked.current;
    picked.current = null;
    if (!member || !typed) return;
    body.onChange(withMention(getValues('body'), typed, member));
    setTyped(null);
    requestAnimationFrame(() => input.current?.focus());
  }

  function pick(member: User): void {
    mentions.onChange([...new Set([...mentions.value, member.id])]);
    picked.current = member;
    // Losing focus makes the keyboard commit what it is composing.
    if (input.current?.isFocused()) input.current.blur();
    else completeName();
  }

  return {
    body: body.value,
    fault: fieldState.error?.message,
    onChangeText,
    onBlur: completeName,
    candidates: typed ? mentionCandidates(teammates, typed) : [],
    pick,
    mentions: mentions.value,
    setMentions: mentions.onChange,
  };
}
