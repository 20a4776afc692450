import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { whyNotComparable } from '@/core/history/sideBySide';
import { plural } from '@/core/records/names';
import type { Selection } from '@/hooks/compare/useSelection';
import { useAction } from '@/hooks/useAction';
import { deleteWithUndo } from '@/stores/deleteWithUndo';

export function SelectionBar({ selection }: { selection: Selection }): ReactElement {
  const { navigate } = useNavigation();
  const chosen = selection.chosen ?? [];
  const targetIds = chosen.map(({ id }) => id);
  const obstacle = whyNotComparable(chosen);
  const remove = useAction('Could not delete', async () => {
    await deleteWithUndo(targetIds, `${plural(targetIds.length, 'target')} deleted`);
    selection.stop();
  });
  return (
    <>
      <Txt look="secondary" tone="muted" aria-live="polite">
        {chosen.length} selected{obstacle && `. ${obstacle}`}
      </Txt>
      <Row>
        <IconButton icon="delete-outline" label="Delete" disabled={!chosen.length} onPress={remove.run} />
        <Button
          grow
          icon="compare-arrows"
          label="Compare"
          disabled={!!obstacle}
          onPress={() => navigate('CompareTargets', { targetIds })}
        />
      </Row>
    </>
  );
}
