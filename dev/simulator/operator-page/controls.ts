import { html, raw } from 'hono/html';
import QRCode from 'qrcode';

export type Html = ReturnType<typeof html>;

/** An operator API call. `path` is relative to /operator. */
type OperatorCall = {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object | null;
};

/** The page's script sends the call on a click. */
export function renderButton(label: string, { method, path, body = {} }: OperatorCall): Html {
  return html`<button
    type="button"
    data-method="${method}"
    data-path="/operator${path}"
    data-body="${JSON.stringify(body)}"
  >
    ${label}
  </button>`;
}

/** The page's script sends a PATCH of `changes` to `path` on a click. */
export function renderCheckbox(
  label: string,
  isChecked: boolean,
  path: string,
  changes: object,
): Html {
  return html`<label class="checkbox">
    <input
      type="checkbox"
      ${isChecked ? 'checked' : ''}
      data-method="PATCH"
      data-path="/operator${path}"
      data-body="${JSON.stringify(changes)}"
    />
    ${label}
  </label>`;
}

export async function renderQrCode(label: string, text: string) {
  const svg = await QRCode.toString(text, { type: 'svg', margin: 2 });
  return html`<div class="qr-code" role="img" aria-label="${label}">${raw(svg)}</div>`;
}

export function renderList<Item>(
  items: readonly Item[],
  emptyText: string,
  renderItem: (item: Item) => Html,
): Html {
  return items.length > 0
    ? html`${items.map(renderItem)}`
    : html`<p class="muted">${emptyText}</p>`;
}
