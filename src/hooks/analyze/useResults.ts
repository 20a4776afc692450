import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { bullNumbersOf, bullsName, groupsOf, matchToStored } from '@/core/worksheet/groups';
import { useAction } from '@/hooks/useAction';
import type { Action } from '@/hooks/useAction';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { markReviewed } from '@/services/analysis/worksheetStorage';
import { targetsOfPhoto } from '@/services/storage/liveTargets';
import { store, transact } from '@/services/storage/store';
import { ask, showError } from '@/stores/promptStore';
import type { OpenSheet } from '@/stores/sheets/openSheets';
import { deleteFromSheet, saveSheet } from '@/stores/sheets/sheetActions';
import type { Target } from '@/types/target.types';
import { useSheetSteps } from './useSheetSteps';

const MOST_COMPARED = 4;

export interface Results {
  groups: Target[];
  /** The one whose figures show. */
  group: Target | undefined;
  choose: (group: Target) => void;
  /** Saved on this visit to the screen. */
  savedHere: boolean;
  save: Action<[]>;
  compare: Action<[]>;
  remove: Action<[]>;
}

const firstBull = (target: Target): number => (bullNumbersOf(target)[0] ?? 1) - 1;

export function useResults({ sheet, unsaved }: OpenSheet, openedBull: number = 0): Results {
  const { photoId, reviewed } = sheet;
  const navigation = useNavigation();
  const { keepOnlyThis, leave } = useSheetSteps(photoId);
  const [bull, setBull] = useState(openedBull);
  const [savedHere, setSavedHere] = useState(false);
  const stored = useStoreQuery(['targetsOfPhoto', photoId], (db) => targetsOfPhoto(db, photoId));
  const groups = matchToStored(groupsOf(sheet), stored ?? [], () => photoId);
  const group = groups.find((one) => bullNumbersOf(one).includes(bull + 1)) ?? groups[0];
  const isShown = (target: Target): boolean => !!group && firstBull(target) === firstBull(group);

  useEffect(() => {
    if (!reviewed)
      transact((trx) => markReviewed(trx, photoId)).catch((error: unknown) =>
        showError('Could not save', error),
      );
  }, [photoId, reviewed]);

  async function save(): Promise<void> {
    await saveSheet(photoId);
    setSavedHere(true);
    keepOnlyThis();
  }

  async function compare(): Promise<void> {
    if (unsaved) {
      const answers = [{ label: 'Save and compare', value: true }];
      if (!(await ask({ title: 'Save first?', message: 'Only saved targets can be compared.', answers })))
        return;
      await save();
    }
    const targets = (await targetsOfPhoto(store(), photoId)).sort((a, b) => firstBull(a) - firstBull(b));
    if (targets.length > 1 && targets.length <= MOST_COMPARED) {
      navigation.navigate('CompareTargets', { targetIds: targets.map(({ id }) => id) });
    } else {
      navigation.navigate('TargetList', {
        title: 'Compare with',
        filter: {},
        compareWith: targets.find(isShown)?.id,
      });
    }
  }

  async function remove(): Promise<void> {
    const scope =
      groups.length > 1 && group && !unsaved
        ? await ask<'bull' | 'sheet'>({
            title: 'Delete',
            answers: [
              { label: `Only ${bullsName(group).toLowerCase()}`, value: 'bull', look: 'danger' },
              { label: 'The whole sheet', value: 'sheet', look: 'danger' },
            ],
          })
        : 'sheet';
    if (scope) await deleteFromSheet(photoId, scope === 'bull' ? isShown : undefined);
    if (scope === 'sheet') leave();
  }

  return {
    groups,
    group,
    savedHere,
    choose: (chosen) => setBull(firstBull(chosen)),
    save: useAction('Could not save. Your draft is kept', save),
    compare: useAction('Could not compare', compare),
    remove: useAction('Could not delete', remove),
  };
}
