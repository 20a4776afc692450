import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/shared/Button';
import { dayOf } from '@/core/records/fields';
import { formatDay } from '@/core/records/names';
import type { DayFieldProps } from './DayField.types';
import { OpenerField } from './OpenerField';

export function DayField({ value, onChange, ...field }: DayFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = value ? parseISO(value) : new Date();
  const picker = {
    mode: 'date',
    value: shown,
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
  } as const;
  const done = (): void => {
    onChange(dayOf(shown));
    setOpen(false);
  };
  return (
    <>
      <OpenerField
        {...field}
        text={value ? formatDay(value) : 'Any day'}
        icon="event"
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true))}
      />
      {open && (
        <Dialog title={field.label} onClose={() => setOpen(false)}>
          <DateTimePicker {...picker} display="inline" themeVariant="light" />
          <Button label="Done" onPress={done} />
        </Dialog>
      )}
    </>
  );
}
