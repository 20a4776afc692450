import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { isDoubtful } from '@/core/drawing/sheetScenes';
import { plural } from '@/core/records/names';
import { lowerShotsFired, markRestOffPaper, raiseShotsFired, tallyOf } from '@/core/worksheet/bulls';
import { dropLeastCertain, leastCertainSurplus } from '@/core/worksheet/shots';
import type { SheetChange } from '@/stores/sheets/openSheets';
import type { Worksheet } from '@/types/target.types';

interface Props {
  sheet: Worksheet;
  searching: boolean;
  edit: (change: SheetChange) => void;
}

/** The ways to make holes and shots agree. The app never takes one by itself. */
function remediesFor(sheet: Worksheet): [string, SheetChange][] {
  const { holes, missing, surplus } = tallyOf(sheet);
  const recount = (change: SheetChange): [string, SheetChange] => [
    `Set shots fired to ${tallyOf(change(sheet)).fired}`,
    change,
  ];
  if (holes === 0) return [];
  if (surplus > 0) {
    const droppable = leastCertainSurplus(sheet).length > 0;
    return [
      recount(raiseShotsFired),
      ...(droppable ? [['Drop the least certain', dropLeastCertain] as [string, SheetChange]] : []),
    ];
  }
  return missing > 0 ? [[`Mark ${missing} off the paper`, markRestOffPaper], recount(lowerShotsFired)] : [];
}

function hintFor({ shots }: Worksheet): string {
  const doubtful = shots.filter(isDoubtful).length;
  if (shots.length === 0) return 'Tap each hole to mark it.';
  return doubtful
    ? `${plural(doubtful, 'dashed ring')} to check. Tap a hole to remove it.`
    : 'Tap to add or remove a hole. Hold one to move it, or for more.';
}

export function CountAdvice({ sheet, searching, edit }: Props): ReactElement {
  const remedies = searching ? [] : remediesFor(sheet);
  return (
    <Row style={styles.advice}>
      {remedies.length === 0 && (
        <Txt look="secondary" tone="muted" style={styles.hint}>
          {searching ? 'Looking for holes.' : hintFor(sheet)}
        </Txt>
      )}
      {remedies.map(([label, change]) => (
        <Button key={label} grow small look="secondary" label={label} onPress={() => edit(change)} />
      ))}
    </Row>
  );
}

// A steady height, so that the photo does not move under the finger when the count changes.
const styles = StyleSheet.create({ advice: { minHeight: 52 }, hint: { flex: 1 } });
