import type { ReactElement } from 'react';
import { Card } from '@/components/shared/Card';
import { Section } from '@/components/shared/Section';
import { Txt } from '@/components/shared/Txt';
import { ValueRow } from '@/components/shared/ValueRow';

interface Props {
  title: string;
  /** By label. Those without a value are left out. */
  facts: Record<string, string | false | null | undefined>;
  notes?: string;
}

export function Facts({ title, facts, notes }: Props): ReactElement | null {
  const rows = Object.entries(facts).flatMap(([label, value]) => (value ? [{ label, value }] : []));
  if (!rows.length && !notes) return null;
  return (
    <Section title={title}>
      <Card>
        {rows.map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
        {!!notes && <Txt selectable>{notes}</Txt>}
      </Card>
    </Section>
  );
}
