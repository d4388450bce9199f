import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Page, type PageProps } from '@/components/base';
import { useTextRoom } from '@/hooks/text-scale';
import { dotted } from '@/utils/formats';

/** What a subtitle and "Draft saved" need to share a line. */
const ROOM_FOR_BOTH = 380;

interface FormPageProps extends Pick<PageProps, 'title' | 'subtitle' | 'accessories' | 'children'> {
  state: { submit: () => void; saving: boolean; hasDraft: boolean; discard: () => void };
  submitLabel: string;
  /** Left of the main button. */
  secondary?: ReactNode;
}

/** The page of a `useDraftedForm`. */
export function FormPage({
  state,
  submitLabel,
  secondary,
  subtitle,
  accessories,
  ...page
}: FormPageProps): ReactNode {
  const { t } = useTranslation();
  // A second line in the header would move every field from under the thumb.
  const hasRoom = useTextRoom() >= ROOM_FOR_BOTH || !subtitle;
  return (
    <Page
      {...page}
      subtitle={dotted(subtitle, state.hasDraft && hasRoom && t('common.draftSaved'))}
      accessories={
        <>
          {accessories}
          {state.hasDraft && (
            <IconButton
              icon="trash-outline"
              color="textSoft"
              label={t('common.discardDraft')}
              onPress={state.discard}
            />
          )}
        </>
      }
      footer={
        <>
          {secondary}
          <Button grow label={submitLabel} busy={state.saving} onPress={state.submit} />
        </>
      }
    />
  );
}
