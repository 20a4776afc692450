import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { Pill } from '@/components/shared/Pill';
import { Section } from '@/components/shared/Section';
import { Txt } from '@/components/shared/Txt';
import { percent } from '@/core/measure/formatting';
import { useSettings } from '@/stores/settingsStore';
import { CheckRulerDialog } from './CheckRulerDialog';

export function PrintSizeSection(): ReactElement {
  const printScale = useSettings((settings) => settings.printScale);
  const [measuring, setMeasuring] = useState(false);
  return (
    <Section
      title="Print size"
      action={
        <Pill text={`Printed at ${percent(printScale)}`} tone={printScale === 1 ? 'good' : 'caution'} />
      }
    >
      <Txt look="secondary" tone="muted">
        Printers often shrink a page. When a photo shows all four edges of the paper, the app measures this
        and corrects for it. Otherwise it uses the last size that it knew.
      </Txt>
      <Button
        look="secondary"
        icon="straighten"
        label="Measure the check ruler"
        onPress={() => setMeasuring(true)}
      />
      {measuring && <CheckRulerDialog onClose={() => setMeasuring(false)} />}
    </Section>
  );
}
