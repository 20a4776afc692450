import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { useDeleteAllData } from '@/hooks/account/useDeleteAllData';

export function DeleteDataButton(): ReactElement {
  const { run, busy } = useDeleteAllData();
  return <Button label="Delete all my data" look="danger" icon="delete-forever" busy={busy} onPress={run} />;
}
