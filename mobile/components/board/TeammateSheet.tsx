import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, IconRow, Sheet, Touchable } from '@/components/base';
import { useActiveMembers } from '@/hooks/data/directory';
import { useAccount } from '@/hooks/workspace';

interface TeammateSheetProps {
  title: string;
  value: string[];
  onChange: (memberIds: string[]) => void;
  onClose: () => void;
}

/** Picks any number of the other members. */
export function TeammateSheet({ value, onChange, ...sheet }: TeammateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const teammates = useActiveMembers().filter(({ id }) => id !== user.id);
  return (
    <Sheet {...sheet}>
      {teammates.map(({ id, displayName }) => {
        const chosen = value.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={chosen}
            onPress={() =>
              onChange(chosen ? value.filter((other) => other !== id) : [...value, id])
            }
          >
            <IconRow
              icon="person"
              title={displayName}
              trailing={
                <Icon
                  name={chosen ? 'checkbox' : 'square-outline'}
                  size={24}
                  color={chosen ? 'primary' : 'textFaint'}
                />
              }
            />
          </Touchable>
        );
      })}
      <Button label={t('common.done')} onPress={sheet.onClose} />
    </Sheet>
  );
}
