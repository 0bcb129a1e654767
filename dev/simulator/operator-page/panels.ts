import { html } from 'hono/html';
import { formatAddress } from '@/domain/pairing/address';
import { formatPairingCode } from '@/domain/pairing/pairing-code';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Receipt } from '@/domain/order/receipt';
import type { UiRelease } from '@/domain/ui-release';
import type { Operator } from '@dev/fake-register/operator';
import type { Device, Switches, Voucher } from '@dev/fake-register/register-state';
import type { PairingOffer } from '@dev/simulator/pairing-display';
import { renderButton, renderCheckbox, renderList, renderQrCode, type Html } from './controls';
import { renderKitchen } from './kitchen-panel';
import { formatReceiptTable, renderLines } from './receipt-parts';

const VISIBLE_PRINT_JOB_COUNT = 30;

function formatCents(cents: number, { currency }: Catalog): string {
  return (cents / 100).toLocaleString('en', { style: 'currency', currency });
}

function renderPairing(offer: PairingOffer): Html {
  const code = formatPairingCode(offer.code);
  return html`${renderQrCode('Pairing QR code', offer.qrText)}
    <p class="pairing-code">${code}</p>
    <p class="muted">${formatAddress(offer)}</p>
    <div class="actions">
      <button type="button" data-copy="${code}">Copy</button>
      ${renderButton('New code', { method: 'POST', path: '/pairing-codes' })}
    </div>`;
}

function renderDevice({ deviceId, deviceLabel }: Device): Html {
  return html`<div class="row">
    <span>${deviceLabel}</span>
    ${renderButton('Revoke', { method: 'DELETE', path: `/devices/${deviceId}` })}
  </div>`;
}

function renderReceipt(receipt: Receipt, catalog: Catalog): Html {
  const path = `/receipts/${receipt.id}`;
  return html`<article>
    <div class="row">
      <h3>${formatReceiptTable(receipt, catalog)}</h3>
      <strong>${formatCents(receipt.totalCents, catalog)}</strong>
    </div>
    ${receipt.state === 'paying' ? html`<p class="notice">Paying on ${receipt.lock?.deviceLabel}</p>` : ''}
    ${receipt.unbookedPayments.map(({ deviceLabel, amountCents }) => html`<p class="notice">${deviceLabel} may have collected ${formatCents(amountCents, catalog)}</p>`)}
    ${renderLines(receipt.lines)}
    <div class="actions">
      <button form="item-form" formaction="/operator${path}/items">Add selected item</button>
      ${renderButton('Pay cash', { method: 'POST', path: `${path}/payment` })}
      ${renderButton('Cancel', { method: 'DELETE', path })}
    </div>
  </article>`;
}

function renderVoucher({ code, kind, balanceCents, taxRatePct }: Voucher, catalog: Catalog): Html {
  return html`<article class="row">
    <div>
      <h3>${code}</h3>
      <p>${formatCents(balanceCents, catalog)}</p>
      <p class="muted">${kind === 'multi' ? 'Multi-purpose' : `Single-purpose, ${taxRatePct} %`}</p>
    </div>
    ${renderQrCode(`QR code of ${code}`, code)}
  </article>`;
}

function renderFaults(switches: Switches): Html {
  const renderFault = (label: string, name: keyof Switches) =>
    renderCheckbox(label, !switches[name], '/switches', { [name]: !switches[name] });
  return html`${[
    renderFault('Plugin off', 'isPluginEnabled'),
    renderFault('Paper out', 'hasPaper'),
    renderFault('Reductions refused', 'allowsReductions'),
    renderFault('Whole snapshots only', 'canResume'),
  ]}`;
}

function renderSoldOutCheckboxes({ products }: Catalog): Html {
  return html`${products.map(({ id, name, active }) => renderCheckbox(name, !active, `/products/${id}`, { active: !active }))}`;
}

function renderStockCount([productId, count]: [string, number], { products }: Catalog): Html {
  return html`<div class="row">
    <span>${count} × ${products.find(({ id }) => id === productId)?.name ?? productId}</span>
    ${renderButton('No limit', { method: 'PUT', path: `/stock/${productId}`, body: { count: null } })}
  </div>`;
}

function renderReleases(offeredRelease: UiRelease | null, builtReleases: UiRelease[]): Html {
  const renderRow = (text: string, buttonLabel: string, body: UiRelease | null) =>
    html`<div class="row">
      <span>${text}</span>
      ${renderButton(buttonLabel, { method: 'POST', path: '/ui-release', body })}
    </div>`;
  return html`${[
    offeredRelease && renderRow(`Offering ${offeredRelease.version}`, 'Withdraw', null),
    renderList(
      builtReleases,
      'No built release. A typed version works in the preview.',
      (release) => renderRow(`Built release ${release.version}`, 'Offer', release),
    ),
  ]}`;
}

/** Returns the content of each live region of the page, by element id. */
export function renderPanels(
  operator: Operator,
  offer: PairingOffer,
  builtReleases: UiRelease[],
): Record<string, Html> {
  const catalog = operator.getCatalog();
  const printJobs = operator.listPrintJobs().slice(-VISIBLE_PRINT_JOB_COUNT).reverse();
  return {
    pairing: renderPairing(offer),
    devices: renderList(operator.listDevices(), 'No paired devices.', renderDevice),
    receipts: renderList(operator.listReceipts(), 'No open receipts.', (receipt) =>
      renderReceipt(receipt, catalog),
    ),
    kitchen: renderKitchen(operator.listReceipts(), catalog),
    printer: renderList(printJobs, 'Nothing printed yet.', ({ text }) => html`<pre>${text}</pre>`),
    vouchers: renderList(operator.listVouchers().reverse(), 'No vouchers issued.', (voucher) =>
      renderVoucher(voucher, catalog),
    ),
    faults: renderFaults(operator.getSwitches()),
    products: renderSoldOutCheckboxes(catalog),
    stock: renderList(
      Object.entries(operator.getStockCounts()),
      'No product is counted.',
      (entry) => renderStockCount(entry, catalog),
    ),
    releases: renderReleases(operator.getUiRelease(), builtReleases),
  };
}
