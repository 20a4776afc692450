import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FieldRow } from '@/components/forms/Field';
import { FormDay } from '@/components/forms/FormDay';
import { FormPicker } from '@/components/forms/FormPicker';
import { FormText } from '@/components/forms/FormText';
import { FormScreen } from '@/components/gear/forms/FormScreen';
import { optionsOf } from '@/core/inventory/typeNames';
import { conditionScales, LIGHT_NAMES } from '@/core/sessions/conditions';
import { sessionForm } from '@/core/sessions/sessionForm';
import { useRecordForm } from '@/hooks/gear/useRecordForm';
import { useUnits } from '@/hooks/useUnits';
import { amendRecord } from '@/services/storage/inventory/amendRecord';
import type { Session } from '@/types/session.types';

const LIGHTS = [{ value: null, label: 'Not noted' }, ...optionsOf(LIGHT_NAMES)];

/** A keypad that has a minus sign. */
const SIGNED = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

export function SessionForm({ session, isNew }: { session: Session; isNew: boolean }): ReactElement {
  const units = useUnits();
  const scales = conditionScales(units);
  const form = useRecordForm(sessionForm(session, units), (trx, { changed }) =>
    amendRecord(trx, session, changed),
  );
  const { control } = form;
  return (
    <FormScreen title={isNew ? 'New session' : 'Edit session'} form={form}>
      <FormDay control={control} name="date" label="Date" />
      <FormText control={control} name="locationName" label="Location" />
      <FieldRow>
        <FormText
          control={control}
          name="windMph"
          grow
          label="Wind speed"
          unit={scales.windMph.unit}
          inputMode="decimal"
        />
        <FormText
          control={control}
          name="windDirDeg"
          grow
          label="Wind from"
          hint="0 is downrange, 90 your right"
          unit="°"
          inputMode="numeric"
        />
      </FieldRow>
      <FieldRow>
        <FormText
          control={control}
          name="tempF"
          grow
          label="Temperature"
          unit={scales.tempF.unit}
          keyboardType={SIGNED}
        />
        <FormText control={control} name="humidityPct" grow label="Humidity" unit="%" inputMode="decimal" />
      </FieldRow>
      <FieldRow>
        <FormText
          control={control}
          name="pressureInHg"
          grow
          label="Pressure"
          unit={scales.pressureInHg.unit}
          inputMode="decimal"
        />
        <FormPicker control={control} name="light" grow label="Light" options={LIGHTS} />
      </FieldRow>
      <FormText control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
