import type { ReactElement } from 'react';
import { FormatPicker } from '@/components/print/FormatPicker';
import { PaperPicker } from '@/components/print/PaperPicker';
import { PreviewButton } from '@/components/print/PreviewButton';
import { PrintActions } from '@/components/print/PrintActions';
import { PrintSizeSection } from '@/components/print/PrintSizeSection';
import { Screen } from '@/components/shared/Screen';
import { usePrintTargets } from '@/hooks/print/usePrintTargets';

export function PrintTargetsScreen(): ReactElement {
  const { format, setFormat, paper, setPaper, print, share } = usePrintTargets();
  return (
    <Screen
      title="Print targets"
      actions={<PreviewButton format={format} paper={paper} />}
      footer={<PrintActions print={print} share={share} />}
    >
      <PaperPicker value={paper} onChange={setPaper} />
      <FormatPicker value={format} paper={paper} onChange={setFormat} />
      <PrintSizeSection />
    </Screen>
  );
}
