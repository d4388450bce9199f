import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckRow, Sheet } from '@/components/base';
import { useTeammates } from '@/hooks/board/members';

interface TeammateSheetProps {
  title: string;
  value: string[];
  onChange: (memberIds: string[]) => void;
  onClose: () => void;
}

/** Picks any number of the other members. */
export function TeammateSheet({ value, onChange, ...sheet }: TeammateSheetProps): ReactNode {
  const { t } = useTranslation();
  const teammates = useTeammates();
  return (
    <Sheet {...sheet}>
      {teammates.map(({ id, displayName }) => (
        <CheckRow
          key={id}
          label={displayName}
          checked={value.includes(id)}
          onChange={(on) => onChange(on ? [...value, id] : value.filter((other) => other !== id))}
        />
      ))}
      <Button label={t('common.done')} onPress={sheet.onClose} />
    </Sheet>
  );
}
