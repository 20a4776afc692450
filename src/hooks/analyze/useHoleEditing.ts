import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { distance, nearestIndex } from '@/core/geometry/points';
import { bulletPxOf } from '@/core/worksheet/newWorksheet';
import { addShot, moveShot, removeShot } from '@/core/worksheet/shots';
import { feel } from '@/services/feedback/haptics';
import { changeSheet } from '@/stores/sheets/openSheets';
import type { OpenSheet, SheetChange } from '@/stores/sheets/openSheets';
import { searchHoles } from '@/stores/sheets/sheetAnalysis';
import type { Point } from '@/types/geometry.types';
import type { Worksheet } from '@/types/target.types';
import type { Grip } from './useCanvasGestures';

/** In points on screen. A tap must be close, or a hole could not be added beside another. */
const TAP_REACH = 12;
const HOLD_REACH = 26;

interface HoleEditing {
  /** With the hole that is being dragged where the finger has it. */
  shown: Worksheet;
  edit: (change: SheetChange) => void;
  onTap: (at: Point, zoom: number) => void;
  gripAt: (at: Point, zoom: number) => Grip | null;
}

export function useHoleEditing(
  { sheet, searching, problem }: OpenSheet,
  onHold: (shot: number) => void,
): HoleEditing {
  const { photoId, shots } = sheet;
  const [dragged, setDragged] = useState<{ index: number; to: Point } | null>(null);

  const due = useIsFocused() && !sheet.progress.searched && searching === null && problem === null;
  useEffect(() => {
    if (due) void searchHoles(photoId);
  }, [due, photoId]);

  const edit = (change: SheetChange): void => changeSheet(photoId, change, { undoable: true });

  function shotNear(at: Point, reach: number): number | null {
    // The last of several shots through one hole is the one on top.
    const index = shots.length - 1 - nearestIndex([...shots].reverse(), at);
    const shot = shots[index];
    return shot && distance(shot, at) <= Math.max(reach, bulletPxOf(sheet) / 2) ? index : null;
  }

  return {
    shown: dragged ? moveShot(sheet, dragged.index, dragged.to) : sheet,
    edit,
    onTap(at, zoom) {
      const index = shotNear(at, TAP_REACH / zoom);
      feel(index === null ? 'add' : 'remove');
      edit((now) => (index === null ? addShot(now, at) : removeShot(now, index)));
    },
    gripAt(at, zoom) {
      const index = shotNear(at, HOLD_REACH / zoom);
      const shot = shots[index ?? -1];
      if (index === null || !shot) return null;
      return {
        at: shot,
        needsHold: true,
        onLift: () => feel('move'),
        onMove: (to) => setDragged({ index, to }),
        onDrop(to) {
          feel('move');
          edit((now) => moveShot(now, index, to));
          setDragged(null);
        },
        onHold: () => onHold(index),
      };
    },
  };
}
