import type { ReactElement } from 'react';
import { PickerField } from '@/components/forms/PickerField';
import { Button } from '@/components/shared/Button';
import { FORMAT_NAMES } from '@/core/sheets/layout';
import { turnedUpsideDown, withFormat } from '@/core/worksheet/calibration';
import { changeSheet } from '@/stores/sheets/openSheets';
import { sheetFormatSchema } from '@/types/sheet.types';
import type { Worksheet } from '@/types/target.types';

const FORMATS = sheetFormatSchema.options.map((value) => ({ value, label: FORMAT_NAMES[value] }));

/** The printed code gives the format and which way is up, so without it the user gives both. */
export function FormatQuestion({ sheet: { photoId, format } }: { sheet: Worksheet }): ReactElement {
  return (
    <>
      <PickerField
        label="Sheet format"
        options={FORMATS}
        value={format === 'custom' ? null : format}
        onChange={(chosen) => chosen && changeSheet(photoId, (sheet) => withFormat(sheet, chosen))}
      />
      <Button
        look="link"
        icon="rotate-right"
        label="It is upside down"
        onPress={() => changeSheet(photoId, turnedUpsideDown)}
      />
    </>
  );
}
