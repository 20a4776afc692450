import type { ReactElement } from 'react';
import { Segments } from '@/components/shared/Segments';
import { PAPER_NAMES } from '@/core/sheets/layout';
import { paperSchema, type Paper } from '@/types/sheet.types';

const OPTIONS = paperSchema.options.map((value) => ({ value, label: PAPER_NAMES[value] }));

export function PaperPicker(picker: { value: Paper; onChange: (paper: Paper) => void }): ReactElement {
  return <Segments label="Paper" options={OPTIONS} {...picker} />;
}
