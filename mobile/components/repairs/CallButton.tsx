import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/base';
import { showFailure } from '@/services/feedback';

export function call(phone: string): void {
  Linking.openURL(`tel:${phone.normalize('NFKC').replace(/[^\d+]/g, '')}`).catch(showFailure);
}

export function CallButton({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      icon="call"
      label={t('repairs.call', { phone })}
      onPress={() => call(phone)}
    />
  );
}
