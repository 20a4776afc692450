import type { ReactElement } from 'react';
import { Field } from '@/components/forms/Field';
import { Section } from '@/components/shared/Section';
import { Segments } from '@/components/shared/Segments';
import { Toggle } from '@/components/shared/Toggle';
import { useAction } from '@/hooks/useAction';
import { useUnits } from '@/hooks/useUnits';
import { setReminders } from '@/stores/setReminders';
import { changeSettings, useSettings } from '@/stores/settingsStore';

const UNIT_CHOICES = [
  { key: 'mils', label: 'Angles', off: 'MOA only', on: 'MOA and mils' },
  { key: 'metric', label: 'Lengths and weather', off: 'Inches, °F', on: 'Metric' },
] as const;

export function Preferences(): ReactElement {
  const units = useUnits();
  const reminders = useSettings((settings) => settings.reminders);
  const switchReminders = useAction('Could not change reminders', setReminders);
  return (
    <Section title="Settings">
      {UNIT_CHOICES.map(({ key, label, off, on }) => (
        <Field key={key} label={label}>
          <Segments
            label={label}
            options={[
              { value: false, label: off },
              { value: true, label: on },
            ]}
            value={units[key]}
            onChange={(value) => changeSettings({ units: { ...units, [key]: value } })}
          />
        </Field>
      ))}
      <Toggle
        label="Maintenance reminders"
        detail="A notification when a task is due"
        value={reminders}
        onChange={switchReminders.run}
      />
    </Section>
  );
}
