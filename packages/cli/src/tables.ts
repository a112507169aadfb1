import Table from 'cli-table3';
import type { Report } from './report';

function grouped(figure: string | null, unit = ''): string {
  if (figure === null) return '—';
  return figure.replace(
    /^(-?)(\d+)/,
    (_, sign: string, whole: string) => sign + unit + whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

function section(title: string, head: string[], rows: string[][]): string {
  if (rows.length === 0) return `${title}: none`;
  const table = new Table({
    head,
    colAligns: head.map((_, column) => (column === 0 ? 'left' : 'right')),
    style: { head: [], border: [], compact: true },
  });
  table.push(...rows);
  return `${title}\n${table.toString()}`;
}

export function formatReport({
  holdings,
  realized_usd,
  dividends_usd,
  tax,
  notices,
}: Report): string {
  const parts = [
    section(
      'Holdings',
      ['Symbol', 'Quantity', 'Average cost', 'Cost', 'Won paid'],
      holdings.map((row) => [
        row.symbol,
        grouped(row.quantity),
        grouped(row.avg_cost_usd, '$'),
        grouped(row.cost_usd, '$'),
        grouped(row.paid_krw, '₩'),
      ]),
    ),
    `Realised P/L, before fees: ${grouped(realized_usd, '$')}\nDividends, before tax: ${grouped(dividends_usd, '$')}`,
    section(
      'Capital gains tax, estimated',
      ['Year', 'Taxable gain', 'National tax', 'Local tax'],
      tax.map((row) => [
        String(row.year),
        ...[row.gain_krw, row.national_krw, row.local_krw].map((won) => grouped(won, '₩')),
      ]),
    ),
    ...(notices.length > 0
      ? [`Notices\n${notices.map((notice) => `- ${notice}`).join('\n')}`]
      : []),
  ];
  return `${parts.join('\n\n')}\n`;
}
