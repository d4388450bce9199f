import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, IconButton, Page, type PageProps } from '@/components/base';
import type { DraftedForm } from '@/hooks/forms/drafted-form';
import type { OpenConflict } from '@/hooks/forms/edit-form';
import { useTextRoom } from '@/hooks/text-scale';
import { useWorkspace } from '@/hooks/workspace';
import { dotted } from '@/utils/formats';
import { ConflictSheet } from './ConflictSheet';

/** What a subtitle and "Draft saved" need to share a line. */
const ROOM_FOR_BOTH = 380;

interface FormPageProps extends Pick<PageProps, 'title' | 'subtitle' | 'accessories' | 'children'> {
  state: Pick<
    DraftedForm<FieldValues, unknown>,
    'submit' | 'discard' | 'draftName' | 'saving' | 'unkept'
  > & { conflict?: OpenConflict };
  submitLabel: string;
  /** Left of the main button. */
  secondary?: ReactNode;
}

/** The page of a `useDraftedForm` or a `useEditForm`. */
export function FormPage({
  state,
  submitLabel,
  secondary,
  subtitle,
  accessories,
  children,
  ...page
}: FormPageProps): ReactNode {
  const { t } = useTranslation();
  const { draftName, saving, unkept } = state;
  const isDrafted = useStore(useWorkspace().drafts.state, ({ drafts }) => draftName in drafts);
  const hasDraft = isDrafted && !unkept;
  // A second line in the header would move every field from under the thumb.
  const hasRoom = useTextRoom() >= ROOM_FOR_BOTH || !subtitle;
  return (
    <Page
      {...page}
      subtitle={dotted(subtitle, hasDraft && hasRoom && t('common.draftSaved'))}
      accessories={
        <>
          {accessories}
          {hasDraft && (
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
          <Button grow label={submitLabel} busy={saving} onPress={state.submit} />
        </>
      }
    >
      {children}
      {state.conflict && <ConflictSheet {...state.conflict} />}
    </Page>
  );
}
