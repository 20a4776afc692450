import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { OptionsDialog } from '@/components/modals/OptionsDialog';
import type { Option } from '@/components/shared/Segments';
import type { FieldProps } from './Field';
import { OpenerField } from './OpenerField';

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown when the value is none of the options. */
  placeholder?: string;
  footer?: (close: () => void) => ReactNode;
}

export function PickerField<Value>(props: Props<Value>): ReactElement {
  const { options, value, onChange, placeholder = 'Choose', footer, ...field } = props;
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const text = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <>
      <OpenerField {...field} text={text} icon="arrow-drop-down" onPress={() => setOpen(true)} />
      {open && (
        <OptionsDialog
          title={field.label}
          options={options}
          value={value}
          onPick={onChange}
          onClose={close}
          footer={footer?.(close)}
        />
      )}
    </>
  );
}
