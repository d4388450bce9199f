import type { Repair } from '@genba/contract';
import type { ComponentType, ReactNode } from 'react';
import { Loaded, Page } from '@/components/base';
import { useRecord } from '@/hooks/data/records';

interface WithRepairProps {
  id: string;
  title: string;
  Form: ComponentType<{ repair: Repair }>;
}

/** Opens a form once the phone has the repair that it changes. */
export function WithRepair({ id, title, Form }: WithRepairProps): ReactNode {
  const loaded = useRecord('repairs', id);
  if (loaded.data) return <Form repair={loaded.data} />;
  return (
    <Page title={title}>
      <Loaded from={loaded}>{() => null}</Loaded>
    </Page>
  );
}
