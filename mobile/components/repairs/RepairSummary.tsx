import type { Repair } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Card, Facts, Label, Sheet } from '@/components/base';
import { TextField } from '@/components/form';
import { useFormats } from '@/hooks/formats';
import { useRepairDetailsForm } from '@/hooks/repairs/changes';
import type { Shown } from '@/services/cache/overlay';
import { showFailure } from '@/services/feedback';
import { dotted } from '@/utils/formats';
import { KindFields, VisitFields } from './RepairFields';
import { RepairBadges } from './RepairRow';

function DetailsSheet({ repair, onClose }: { repair: Repair; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, submit, busy } = useRepairDetailsForm(repair, onClose);
  return (
    <Sheet title={t('repairs.editDetails')} onClose={onClose}>
      <KindFields control={control} bare />
      <TextField
        control={control}
        bare
        multiline
        name="description"
        label={t('repairs.fields.description')}
      />
      <VisitFields control={control} bare />
      <Button label={t('common.save')} busy={busy} onPress={submit} />
    </Sheet>
  );
}

function call(phone: string): void {
  Linking.openURL(`tel:${phone.normalize('NFKC').replace(/[^\d+]/g, '')}`).catch(showFailure);
}

export function RepairSummary({ repair }: { repair: Shown<'repairs'> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  const [editing, setEditing] = useState(false);
  const {
    unitNumber,
    place,
    reporterName,
    reporterPhone: phone,
    mayEnter,
    contractor,
    visitDate,
  } = repair;
  return (
    <Card>
      <RepairBadges repair={repair} />
      <Label selectable variant="heading">
        {repair.description}
      </Label>
      <Facts
        facts={[
          [
            t('repairs.fields.place'),
            unitNumber ? format.unit(unitNumber) : dotted(t('common.commonArea'), place),
          ],
          [t('repairs.fields.category'), t(`terms.category.${repair.category}`)],
          [t('repairs.fields.urgency'), t(`terms.urgency.${repair.urgency}`)],
          [
            t('repairs.fields.createdAt'),
            dotted(
              format.dayAndClock(repair.createdAt),
              repair.createdByName ?? t('common.office'),
            ),
          ],
          reporterName !== null && [t('repairs.fields.reporterName'), reporterName],
          mayEnter !== null && [
            t('repairs.fields.mayEnter'),
            t(mayEnter ? 'repairs.entry.allowed' : 'repairs.entry.refused'),
          ],
          contractor !== null && [t('repairs.fields.contractor'), contractor],
          visitDate !== null && [t('repairs.fields.visitDate'), format.day(visitDate)],
        ]}
      />
      {phone !== null && (
        <Button
          variant="outline"
          icon="call"
          label={t('repairs.call', { phone })}
          onPress={() => call(phone)}
        />
      )}
      {!repair.delivery && (
        <Button
          variant="plain"
          icon="create-outline"
          label={t('repairs.editDetails')}
          onPress={() => setEditing(true)}
        />
      )}
      {editing && <DetailsSheet repair={repair} onClose={() => setEditing(false)} />}
    </Card>
  );
}
