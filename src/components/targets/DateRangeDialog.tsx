import { startOfYear, subDays } from 'date-fns';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { DayField } from '@/components/forms/DayField';
import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { dayOf } from '@/core/records/fields';
import type { HistoryFilter } from '@/types/history.types';

type DayRange = Pick<HistoryFilter, 'fromDay' | 'toDay'>;

interface Props {
  range: DayRange;
  onPick: (range: DayRange) => void;
  onClose: () => void;
}

export function DateRangeDialog({ range, onPick, onClose }: Props): ReactElement {
  const [from, setFrom] = useState(range.fromDay ?? '');
  const [to, setTo] = useState(range.toDay ?? '');
  const backwards = !!from && !!to && from > to;
  const pick = (fromDay: string, toDay: string = ''): void => {
    onClose();
    onPick({ fromDay: fromDay || undefined, toDay: toDay || undefined });
  };
  return (
    <Dialog title="Dates" onClose={onClose}>
      <Row>
        <Button grow look="secondary" label="30 days" onPress={() => pick(dayOf(subDays(new Date(), 29)))} />
        <Button
          grow
          look="secondary"
          label="This year"
          onPress={() => pick(dayOf(startOfYear(new Date())))}
        />
      </Row>
      <DayField label="From" value={from} onChange={setFrom} />
      <DayField
        label="To"
        value={to}
        onChange={setTo}
        error={backwards ? 'This is before the first day' : undefined}
      />
      <Button label="Apply" disabled={backwards} onPress={() => pick(from, to)} />
      <Button look="link" label="Any date" onPress={() => pick('')} />
    </Dialog>
  );
}
