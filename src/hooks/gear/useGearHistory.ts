import { ammunitionLines, firearmLines } from '@/core/inventory/historyLines';
import type { HistoryLine } from '@/core/inventory/historyLines';
import { linkTo, openingOf } from '@/core/inventory/movements';
import { replay } from '@/core/inventory/replay';
import { summarize } from '@/core/inventory/summary';
import type { AmmunitionSummary } from '@/core/inventory/summary';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { historyOf } from '@/services/storage/inventory/history';
import { findRecord } from '@/services/storage/rows';
import type { Gear } from '@/types/gear.types';
import { useToday } from './useToday';

interface GearHistory {
  lines: HistoryLine[];
  summary?: AmmunitionSummary;
}

/** One read for all the parts of a page. */
export const useGearHistory = ({ kind, id }: Pick<Gear, 'kind' | 'id'>): GearHistory | undefined =>
  useStoreQuery(['gearHistory', id, useToday()], async (db): Promise<GearHistory> => {
    const gear = await findRecord(db, kind, id);
    if (!gear) return { lines: [] };
    const history = await historyOf(db, linkTo(gear), id);
    if (gear.kind === 'firearm') return { lines: firearmLines(gear, history) };
    const played = replay(openingOf(gear), history);
    return { lines: ammunitionLines(gear, played), summary: summarize(gear, played, new Date()) };
  });
