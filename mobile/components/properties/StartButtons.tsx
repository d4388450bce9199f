import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base';
import { useAppNavigation } from '@/hooks/navigation';

/** The two jobs that staff start most, side by side in a row. */
export const StartButtons = memo(function StartButtons({
  propertyId,
}: {
  propertyId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Button
        grow
        icon="walk"
        label={t('home.startPatrol')}
        onPress={() => navigation.navigate('ReportForm', { propertyId, kind: 'patrol' })}
      />
      <Button
        grow
        variant="outline"
        icon="construct"
        label={t('repairs.new')}
        onPress={() => navigation.navigate('RepairIntake', { propertyId })}
      />
    </>
  );
});
