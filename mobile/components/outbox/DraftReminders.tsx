import { excerpt, sortedBy } from '@genba/contract';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, SectionCard } from '@/components/base';
import { usePropertyIndex } from '@/hooks/data/directory';
import { useFormats } from '@/hooks/formats';
import { useDrafts } from '@/hooks/forms/drafts';
import { useAppNavigation } from '@/hooks/navigation';
import { outbox } from '@/locales/outbox';
import type { Draft } from '@/services/outbox/drafts';
import { dotted } from '@/utils/formats';
import { NewerFormatNotice } from './NewerFormatNotice';

type Form = keyof typeof outbox.en.draftOf;

const formOf = ({ route: { name } }: Draft): Form =>
  name in outbox.en.draftOf ? (name as Form) : 'other';

const TYPED_FIELDS = ['title', 'description', 'body', 'reason', 'note'];

function firstWordsOf({ values }: Draft): string | undefined {
  const typed = TYPED_FIELDS.map((field) => (values as Record<string, unknown>)[field]);
  const text = typed.find((one) => typeof one === 'string' && one.trim() !== '');
  return typeof text === 'string' ? excerpt(text, 30) : undefined;
}

function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const [navigation, format] = [useAppNavigation(), useFormats()];
  const { propertyId } = draft.values as { propertyId?: string | null };
  const property = usePropertyIndex().data?.byId.get(propertyId ?? '');
  return (
    <IconRow
      icon="create"
      tone="warning"
      title={dotted(t(`outbox.draftOf.${formOf(draft)}`), property?.name)}
      subtitle={dotted(format.moment(draft.savedAt), firstWordsOf(draft))}
      onPress={() => navigation.dispatch(StackActions.push(draft.route.name, draft.route.params))}
    />
  );
}

/** The forms that were left unfinished, latest first. A tap takes one up again. */
export function DraftReminders(): ReactNode {
  const { t } = useTranslation();
  const drafts = Object.values(useDrafts());
  return (
    <>
      <NewerFormatNotice />
      {drafts.length > 0 && (
        <SectionCard title={t('outbox.drafts')}>
          {sortedBy(drafts, (draft) => -Date.parse(draft.savedAt)).map((draft) => (
            <DraftRow key={draft.name} draft={draft} />
          ))}
        </SectionCard>
      )}
    </>
  );
}
