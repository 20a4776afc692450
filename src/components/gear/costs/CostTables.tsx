import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Card } from '@/components/shared/Card';
import { Section } from '@/components/shared/Section';
import { Table } from '@/components/shared/Table';
import type { CostReport, Tally } from '@/core/inventory/costReport';
import { formatMoney } from '@/core/inventory/money';
import type { Money } from '@/core/inventory/money';
import { NO_FIGURE } from '@/core/measure/formatting';
import { sessionName } from '@/core/records/names';
import { useRecords } from '@/hooks/useRecords';

const LATEST_SESSIONS = 10;

const moneyCell = (money: Money): string => formatMoney(money)?.replaceAll('+ ', '+\u00a0') ?? NO_FIGURE;

const row = (name: string, tally: Tally | undefined): string[][] =>
  tally ? [[name, tally.rounds.toLocaleString('en-US'), moneyCell(tally.cost)]] : [];

export function CostTables({ report }: { report: CostReport }): ReactElement {
  const firearms = useRecords('firearm') ?? [];
  const sessions = (useRecords('session') ?? [])
    .filter(({ id }) => report.bySession.has(id))
    .sort((a, b) => b.date.localeCompare(a.date))
    .slice(0, LATEST_SESSIONS);
  const tables = [
    {
      label: 'Stock by calibre',
      headings: ['Calibre', 'Rounds', 'Value'],
      rows: report.calibres.flatMap((stock) => row(stock.name, stock)),
    },
    {
      label: 'By month',
      headings: ['Month', 'Cost fired', 'Bought'],
      rows: report.months.map(({ month, rounds, cost, bought }) => [
        `${format(parseISO(month), 'MMM yyyy')}\n${rounds.toLocaleString('en-US')} fired`,
        moneyCell(cost),
        moneyCell(bought),
      ]),
    },
    {
      label: 'By firearm',
      headings: ['Firearm', 'Rounds', 'Cost'],
      rows: [...firearms, { id: null, name: 'No firearm' }].flatMap(({ id, name }) =>
        row(name, report.byFirearm.get(id)),
      ),
    },
    {
      label: 'Latest sessions',
      headings: ['Session', 'Rounds', 'Cost'],
      rows: sessions.flatMap((session) =>
        row(sessionName(session).replace(' · ', '\n'), report.bySession.get(session.id)),
      ),
    },
  ];
  return (
    <>
      {tables
        .filter(({ rows }) => rows.length)
        .map((table) => (
          <Section key={table.label} title={table.label}>
            <Card>
              <Table {...table} firstWeight={1.3} />
            </Card>
          </Section>
        ))}
    </>
  );
}
