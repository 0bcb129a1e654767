import { html } from 'hono/html';
import type { Catalog } from '@/domain/catalog/catalog';
import { formatFullName } from '@/domain/order/line';
import { listCourseGroups, type CourseGroup } from '@/domain/service/line-groups';
import type { Receipt } from '@/domain/order/receipt';
import { renderButton, renderList, type Html } from './controls';

function renderCourse(receipt: Receipt, { course, lines }: CourseGroup, catalog: Catalog): Html {
  const table = catalog.tables.find(({ id }) => id === receipt.tableId);
  const body = { lineIds: lines.map(({ id }) => id) };
  return html`<article>
    <div class="row">
      <h3>Table ${table?.name} · ${course?.name}</h3>
      ${renderButton('Ready', { method: 'POST', path: `/receipts/${receipt.id}/ready`, body })}
    </div>
    <ul>
      ${lines.map((line) => html`<li>${line.qty} × ${formatFullName(line)} <span class="muted">${line.note}</span></li>`)}
    </ul>
  </article>`;
}

/** Lists the fired courses of `receipts`. */
export function renderKitchen(receipts: Receipt[], catalog: Catalog): Html {
  const entries = receipts.flatMap((receipt) =>
    listCourseGroups(receipt.lines, catalog.courses)
      .filter(({ status }) => status === 'fired')
      .map((group) => ({ receipt, group })),
  );
  return renderList(entries, 'Nothing to cook.', ({ receipt, group }) =>
    renderCourse(receipt, group, catalog),
  );
}
