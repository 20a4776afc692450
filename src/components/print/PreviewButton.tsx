import { useState } from 'react';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/modals/Dialog';
import { IconButton } from '@/components/shared/IconButton';
import { FORMAT_NAMES, PAPER_NAMES } from '@/core/sheets/layout';
import type { Paper, SheetFormat } from '@/types/sheet.types';
import { SheetPreview } from './SheetPreview';

export function PreviewButton({ format, paper }: { format: SheetFormat; paper: Paper }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="zoom-in" label="Preview" onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={`${FORMAT_NAMES[format]}, ${PAPER_NAMES[paper]}`} onClose={() => setOpen(false)}>
          <SheetPreview format={format} paper={paper} />
        </Dialog>
      )}
    </>
  );
}
