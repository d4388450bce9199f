import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Label, Row, Touchable } from '@/components/base';
import { RepairBadges } from '@/components/repairs/RepairRow';
import { useAppNavigation } from '@/hooks/navigation';
import type { Shown } from '@/services/records/changes';

export function LinkedRepairs({ repairs }: { repairs: Shown<'repairs'>[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return repairs.map((repair) => (
    <Touchable key={repair.id} onPress={() => navigation.push('Repair', { id: repair.id })}>
      <Row wrap gap="xs">
        <Icon name="construct" size={18} />
        <Label variant="detail" bold color="primary">
          {repair.number ? t('repairs.numbered', { number: repair.number }) : t('repairs.title')}
        </Label>
        <RepairBadges repair={repair} />
      </Row>
    </Touchable>
  ));
}
