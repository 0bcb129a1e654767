import { html } from 'hono/html';
import type { Catalog } from '@/domain/catalog/catalog';
import { listCourseGroups, type CourseGroup } from '@/domain/service/line-groups';
import type { Receipt } from '@/domain/order/receipt';
import { renderButton, renderList, type Html } from './controls';
import { formatReceiptTable, renderLines } from './receipt-parts';

function renderCourse(receipt: Receipt, { course, lines }: CourseGroup, catalog: Catalog): Html {
  const body = { lineIds: lines.map(({ id }) => id) };
  return html`<article>
    <div class="row">
      <h3>${formatReceiptTable(receipt, catalog)} · ${course?.name}</h3>
      ${renderButton('Ready', { method: 'POST', path: `/receipts/${receipt.id}/ready`, body })}
    </div>
    ${renderLines(lines)}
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
