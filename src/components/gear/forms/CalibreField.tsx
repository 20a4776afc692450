import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { FormText } from '@/components/forms/FormText';
import type { FormBinding } from '@/components/forms/FormText';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { calibreOf, calibresLike } from '@/core/inventory/calibres';

const MOST_SUGGESTIONS = 4;

export function CalibreField<Values extends FieldValues, Parsed>(
  binding: FormBinding<Values, Parsed>,
): ReactElement {
  const { value, onChange } = useController(binding).field;
  const known = calibreOf(value)?.name;
  const suggestions = known ? [] : calibresLike(value).slice(0, MOST_SUGGESTIONS);
  return (
    <>
      <FormText
        {...binding}
        label="Calibre"
        autoCorrect={false}
        hint={known && known !== value ? `Read as ${known}` : undefined}
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map((name) => (
            <Button key={name} look="secondary" label={name} onPress={() => onChange(name)} />
          ))}
        </Row>
      )}
    </>
  );
}
