import { uniq } from 'es-toolkit';
import { html } from 'hono/html';
import type { Catalog } from '@/domain/catalog/catalog';
import { MAX_QTY } from '@/domain/primitives';
import type { Html } from './controls';

function renderOptions(entries: { id: string; name: string }[]): Html[] {
  return entries.map(({ id, name }) => html`<option value="${id}">${name}</option>`);
}

function renderItemForm({ tables, products }: Catalog): Html {
  return html`<form id="item-form" action="/operator/receipts">
    <label class="wide"
      >Item
      <select name="productId">
        ${renderOptions(products)}
      </select></label
    >
    <label
      >Quantity
      <input name="qty" type="number" value="1" min="1" max="${MAX_QTY}" required data-number
    /></label>
    <label
      >Table
      <select name="tableId">
        ${renderOptions(tables)}
      </select></label
    >
    <button>New receipt</button>
  </form>`;
}

function renderStockForm({ products }: Catalog): Html {
  return html`<form action="/operator/stock" data-method="PUT" data-path-field="productId">
    <label class="wide"
      >Product
      <select name="productId">
        ${renderOptions(products)}
      </select></label
    >
    <label>Count <input name="count" type="number" value="3" min="0" required data-number /></label>
    <button>Set stock</button>
  </form>`;
}

function renderVoucherForm({ products }: Catalog): Html {
  const taxRates = uniq(products.map((product) => product.taxRatePct)).sort((a, b) => a - b);
  const taxRateOptions = taxRates.map((rate) => ({ id: String(rate), name: `${rate} %` }));
  return html`<form action="/operator/vouchers">
    <label class="wide"
      >Kind
      <select name="kind">
        <option value="multi">Multi-purpose</option>
        <option value="single">Single-purpose</option>
      </select>
    </label>
    <label
      >Cents <input name="balanceCents" type="number" value="1000" min="1" required data-number
    /></label>
    <label class="single-purpose"
      >Tax rate
      <select name="taxRatePct" data-number>
        ${renderOptions(taxRateOptions)}
      </select></label
    >
    <button>Issue</button>
  </form>`;
}

const RELEASE_FORM = html`<form action="/operator/ui-release">
  <label>Version <input name="version" value="1.1.0" required /></label>
  <button>Offer version</button>
</form>`;

const RESET_FORM = html`<form action="/operator/reset">
  <button class="danger">Reset: lose all receipts</button>
</form>`;

/** `form` stays outside the live region, so that a refresh keeps typed input. */
function renderSection(title: string, panelId: string, form?: Html): Html {
  return html`<section aria-label="${title}">
    <h2>${title}</h2>
    ${form}
    <div id="${panelId}" class="panel"></div>
  </section>`;
}

export function renderPage(catalog: Catalog): Html {
  const columns = [
    [
      renderSection('Pairing', 'pairing'),
      renderSection('Devices', 'devices'),
      renderSection('UI version', 'releases', RELEASE_FORM),
    ],
    [
      renderSection('Open receipts', 'receipts', renderItemForm(catalog)),
      renderSection('Stock', 'stock', renderStockForm(catalog)),
    ],
    [renderSection('Kitchen', 'kitchen'), renderSection('Printer', 'printer')],
    [
      renderSection('Faults', 'faults', RESET_FORM),
      renderSection('Sold out', 'products'),
      renderSection('Vouchers', 'vouchers', renderVoucherForm(catalog)),
    ],
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Register simulator</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/operator/page.css" />
        <script type="module" src="/operator/page.js"></script>
      </head>
      <body>
        <header>
          <h1>Register simulator</h1>
          <p id="offline" role="alert" hidden>The simulator is not running.</p>
          <p id="error" role="alert"></p>
        </header>
        <main>${columns.map((sections) => html`<div class="column">${sections}</div>`)}</main>
      </body>
    </html>`;
}
