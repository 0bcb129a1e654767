import { html } from 'hono/html';
import type { Catalog } from '@/domain/catalog/catalog';
import { formatFullName } from '@/domain/order/line';
import type { Receipt, ReceiptLine } from '@/domain/order/receipt';
import { formatTableName } from '@dev/fake-register/receipts/printer';
import type { Html } from './controls';

export function formatReceiptTable({ tableId }: Receipt, { tables }: Catalog): string {
  const table = tables.find(({ id }) => id === tableId);
  return table ? formatTableName(table.name) : 'Deleted table';
}

export function renderLines(lines: ReceiptLine[]): Html {
  return html`<ul>
    ${lines.map((line) => html`<li>${line.qty} × ${formatFullName(line)} <span class="muted">${line.note}</span></li>`)}
  </ul>`;
}
