import { limits, repairCategories, urgencies } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FormPage, PlaceField, TextField } from '@/components/form';
import { PhotoField } from '@/components/photos/PhotoField';
import type { ScreenProps } from '@/hooks/navigation';
import { useIntakeForm } from '@/hooks/repairs/intake-form';

export function RepairIntakeScreen({ route }: ScreenProps<'RepairIntake'>): ReactNode {
  const { t } = useTranslation();
  const intake = useIntakeForm(route.params);
  const { control } = intake.form;
  return (
    <FormPage state={intake} title={t('repairs.new')} submitLabel={t('repairs.submit')}>
      <PlaceField
        control={control}
        unit="optional"
        noUnitLabel={t('common.commonArea')}
        preselect
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('repairs.category')}
        columns={3}
        options={repairCategories.map((value) => ({ value, label: t(`terms.category.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="urgency"
        label={t('repairs.urgency')}
        options={urgencies.map((value) => ({ value, label: t(`terms.urgency.${value}`) }))}
      />
      <TextField control={control} name="description" label={t('repairs.description')} multiline />
      <PhotoField
        control={control}
        name="photos"
        label={t('photos.title')}
        limit={limits.photosAtIntake}
      />
    </FormPage>
  );
}
