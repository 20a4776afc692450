import type { ReactElement } from 'react';
import { Card } from '@/components/shared/Card';
import { Section } from '@/components/shared/Section';
import { Table } from '@/components/shared/Table';
import { shotNotes } from '@/core/drawing/sheetScenes';
import { shotDistances } from '@/core/measure/resultRows';
import { useUnits } from '@/hooks/useUnits';
import type { Target, Worksheet } from '@/types/target.types';

export function ShotTable({ group, sheet }: { group: Target; sheet: Worksheet }): ReactElement {
  const distances = shotDistances(group, useUnits());
  const rows = group.shots.map((shot, row) => {
    const { fromAim = [], fromCentre = [] } = distances[row] ?? {};
    return [[shot.index + 1, shotNotes(shot, sheet)].filter(Boolean), fromAim, fromCentre].map((lines) =>
      lines.join('\n'),
    );
  });
  return (
    <Section title="Shots">
      <Card>
        <Table label="Shots" headings={['Shot', 'From aim', 'From centre']} rows={rows} />
      </Card>
    </Section>
  );
}
