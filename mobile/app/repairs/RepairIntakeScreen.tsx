import { limits } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold, Page, Spinner } from '@/components/base';
import { FormPage, PlaceField, ResumedDraft } from '@/components/form';
import { PhotoField } from '@/components/photos/PhotoField';
import { AlreadyOpen } from '@/components/repairs/AlreadyOpen';
import { CommonPlaces, DescriptionField, OptionalDetails } from '@/components/repairs/IntakeFields';
import { KindFields } from '@/components/repairs/RepairFields';
import { useAppNavigation, type ScreenProps } from '@/hooks/navigation';
import { useIntakeForm, type IntakeParams, type IntakePrefill } from '@/hooks/repairs/intake-form';
import { useIntakePrefill } from '@/hooks/repairs/intake-prefill';

function Intake({ params, prefill }: { params: IntakeParams; prefill: IntakePrefill }): ReactNode {
  const { t } = useTranslation();
  const intake = useIntakeForm(params, prefill);
  const navigation = useAppNavigation();
  const { form } = intake;
  return (
    <FormPage
      state={intake}
      subtitle={prefill.place ?? undefined}
      title={t(params.correct ? 'repairs.correcting' : 'repairs.new')}
      submitLabel={t('repairs.submit')}
    >
      {!params.propertyId && !params.correct && (
        <ResumedDraft
          propertyId={intake.opened.propertyId}
          onStartAnother={(propertyId) => navigation.replace('RepairIntake', { propertyId })}
        />
      )}
      <PlaceField
        control={form.control}
        unit="optional"
        noUnitLabel={t('common.commonArea')}
        preselect
      >
        <CommonPlaces form={form} />
      </PlaceField>
      {!params.correct && <AlreadyOpen intake={intake} />}
      <KindFields control={form.control} />
      <DescriptionField form={form} />
      <BelowFold>
        <PhotoField
          control={form.control}
          name="photos"
          label={t('photos.title')}
          limit={limits.photosAtIntake}
        />
        <OptionalDetails form={form} />
      </BelowFold>
    </FormPage>
  );
}

export function RepairIntakeScreen({
  route: { params = {} },
}: ScreenProps<'RepairIntake'>): ReactNode {
  const { t } = useTranslation();
  const prefill = useIntakePrefill(params);
  if (prefill) return <Intake params={params} prefill={prefill} />;
  return (
    <Page title={t('repairs.new')}>
      <Spinner />
    </Page>
  );
}
