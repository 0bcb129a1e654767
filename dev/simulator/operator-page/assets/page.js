const POLL_INTERVAL_MS = 500;

const htmlByPanelId = new Map();

/** Replaces only the panels that changed, so that the others keep their focus and selection. */
async function refreshPanels() {
  const response = await fetch('/operator/panels');
  for (const { id, html } of await response.json()) {
    // The server has escaped all text in `html`.
    if (htmlByPanelId.get(id) !== html) document.getElementById(id).innerHTML = html;
    htmlByPanelId.set(id, html);
  }
}

async function pollPanels() {
  const [result] = await Promise.allSettled([refreshPanels()]);
  document.getElementById('offline').hidden = result.status === 'fulfilled';
  setTimeout(pollPanels, POLL_INTERVAL_MS);
}

async function sendAction(method, url, body) {
  const response = await fetch(url, {
    method,
    body,
    headers: { 'content-type': 'application/json' },
  });
  document.getElementById('error').textContent = response.ok ? '' : (await response.json()).message;
  await refreshPanels();
}

async function copyText(button, text) {
  const [result] = await Promise.allSettled([navigator.clipboard.writeText(text)]);
  button.textContent = result.status === 'fulfilled' ? 'Copied' : 'Copy failed';
}

function readFields(form) {
  const entries = [...form.querySelectorAll('[name]')].map(({ name, value, dataset }) => [
    name,
    'number' in dataset ? Number(value) : value.trim(),
  ]);
  return Object.fromEntries(entries);
}

document.addEventListener('click', (event) => {
  const { method, path, body, copy } = event.target.dataset;
  if (copy) copyText(event.target, copy);
  if (path) sendAction(method, path, body);
});

document.addEventListener('submit', (event) => {
  event.preventDefault();
  const form = event.target;
  const { method = 'POST', pathField } = form.dataset;
  const fields = readFields(form);
  const url = event.submitter.getAttribute('formaction') ?? form.action;
  const suffix = pathField ? `/${encodeURIComponent(fields[pathField])}` : '';
  sendAction(method, url + suffix, JSON.stringify(fields));
});

pollPanels();
