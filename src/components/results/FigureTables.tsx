import type { ReactElement } from 'react';
import { Card } from '@/components/shared/Card';
import { Section } from '@/components/shared/Section';
import { Table } from '@/components/shared/Table';
import { figuresOf, HEADLINE_FIGURES, withoutFlyers } from '@/core/measure/resultRows';
import type { Figure } from '@/core/measure/resultRows';
import { plural } from '@/core/records/names';
import { useUnits } from '@/hooks/useUnits';
import type { Target } from '@/types/target.types';

function Figures({ label, figures }: { label: string; figures: Figure[] }): ReactElement {
  const rows = figures.map(({ name, values: [length = '', ...angles] }) => [name, length, angles.join('\n')]);
  return (
    <Card>
      <Table label={label} headings={['Figure', 'On paper', 'Angle']} rows={rows} />
    </Card>
  );
}

export function FigureTables({ group }: { group: Target }): ReactElement {
  const units = useUnits();
  const { shots } = group;
  const kept = withoutFlyers(group);
  const flyers = shots.length - kept.length;
  // One shot has a distance from the aim, and no size.
  const end = shots.length === 1 ? HEADLINE_FIGURES + 1 : undefined;
  return (
    <>
      <Figures label="All shots" figures={figuresOf(group, shots, units).slice(HEADLINE_FIGURES, end)} />
      {flyers > 0 && kept.length > 0 && (
        <Section title={`Without ${plural(flyers, 'flyer')}`}>
          <Figures label="Without flyers" figures={figuresOf(group, kept, units)} />
        </Section>
      )}
    </>
  );
}
