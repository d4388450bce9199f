import type { PostInput } from '@genba/contract';
import { useRef, useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Chip, ChipBar, Entry, Row } from '@/components/base';
import { FaultLine, Field } from '@/components/form';
import { useMemberNames } from '@/hooks/board/members';
import { useMentionEntry } from '@/hooks/board/mention-entry';
import type { PostValues } from '@/hooks/board/post-form';
import { TeammateSheet } from './TeammateSheet';

/** A post's text. Those who will be told stand under it, and a tap takes one off. */
export function MessageField({
  form,
}: {
  form: UseFormReturn<PostValues, unknown, PostInput>;
}): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const { body, fault, candidates, pick, mentions, setMentions, ...events } = useMentionEntry(
    form,
    input,
  );
  const nameOf = useMemberNames();
  const [choosing, setChoosing] = useState(false);
  return (
    <Field label={t('board.body')}>
      <Entry
        {...events}
        multiline
        ref={input}
        label={t('board.body')}
        placeholder={t('board.bodyHint')}
        value={body}
      />
      <FaultLine fault={fault} missing={t('board.bodyMissing')} />
      {candidates.length > 0 && (
        <View role="group" aria-label={t('board.teammates')}>
          <ChipBar>
            {candidates.map((member) => (
              <Chip
                key={member.id}
                icon="person-add"
                label={member.displayName}
                onPress={() => pick(member)}
              />
            ))}
          </ChipBar>
        </View>
      )}
      <Row wrap gap="xs">
        {mentions.map((id) => (
          <Chip
            key={id}
            selected
            icon="close"
            label={`@${nameOf(id)}`}
            onPress={() => setMentions(mentions.filter((other) => other !== id))}
          />
        ))}
        <Chip icon="at" label={t('board.mention')} onPress={() => setChoosing(true)} />
      </Row>
      {choosing && (
        <TeammateSheet
          title={t('board.teammates')}
          value={mentions}
          onChange={setMentions}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}
