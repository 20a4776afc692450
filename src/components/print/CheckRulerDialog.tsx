import type { ReactElement } from 'react';
import { FormChoice } from '@/components/forms/FormChoice';
import { FormText } from '@/components/forms/FormText';
import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/shared/Button';
import { Txt } from '@/components/shared/Txt';
import { checkRulerLength } from '@/core/sheets/checkRuler';
import { useCheckRuler } from '@/hooks/print/useCheckRuler';

const UNITS = [
  { value: 'in', label: 'Inches' },
  { value: 'cm', label: 'Centimetres' },
];

export function CheckRulerDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { control, unit, save } = useCheckRuler(onClose);
  return (
    <Dialog title="Check ruler" onClose={onClose}>
      <Txt>
        Lay a real ruler along the one at the foot of a printed sheet, and measure it from end to end.
      </Txt>
      <FormChoice control={control} name="unit" label="Unit" options={UNITS} />
      <FormText
        control={control}
        name="measured"
        label="Measured length"
        unit={unit}
        hint={`At 100% it is ${checkRulerLength(unit)} ${unit}.`}
        // The decimal keypad has no slash for a fraction of an inch.
        inputMode={unit === 'cm' ? 'decimal' : undefined}
        keyboardType="numbers-and-punctuation"
        onSubmitEditing={save}
      />
      <Button label="Save" onPress={save} />
    </Dialog>
  );
}
