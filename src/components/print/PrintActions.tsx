import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import type { PrintTargets } from '@/hooks/print/usePrintTargets';

export function PrintActions({ print, share }: Pick<PrintTargets, 'print' | 'share'>): ReactElement {
  return (
    <>
      <Txt look="secondary" tone="muted" centred>
        Print at 100%, not “Fit to page”.
      </Txt>
      {print ? (
        <Row>
          <Button
            grow
            look="secondary"
            icon="share"
            label="Share PDF"
            onPress={share.run}
            busy={share.busy}
          />
          <Button grow icon="print" label="Print" onPress={print.run} busy={print.busy} />
        </Row>
      ) : (
        <Button icon="download" label="Download PDF" onPress={share.run} busy={share.busy} />
      )}
    </>
  );
}
