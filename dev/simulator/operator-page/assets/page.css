:root {
  color-scheme: light dark;
  --background: light-dark(#f5f4f0, #121413);
  --surface: light-dark(#ffffff, #1d201e);
  --border: light-dark(#dedcd4, #363a37);
  --muted: light-dark(#5d625d, #a5aba5);
  --danger: light-dark(#a8231a, #ff9d94);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  padding: 20px;
  background: var(--background);
  font:
    14px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 16px;
  margin-bottom: 16px;
}
h1 {
  font-size: 20px;
}
h2,
h3 {
  font-size: 15px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
  align-items: start;
  gap: 12px;
}
.column,
section,
.panel,
article {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
section {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
article {
  gap: 6px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
ul {
  padding: 0;
  list-style: none;
}
pre {
  padding: 10px;
  border-radius: 6px;
  background: var(--background);
  font-size: 11px;
  white-space: pre-wrap;
}
form,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 6px;
}
form label {
  flex: 1;
  color: var(--muted);
  font-size: 12px;
}
form .wide {
  flex-basis: 100%;
}
form:has([value='multi']:checked) .single-purpose {
  display: none;
}
button,
select,
form input {
  height: 32px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  font:
    13px system-ui,
    sans-serif;
}
select,
form input {
  width: 100%;
}
button {
  flex: none;
  background: var(--background);
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
form button:not(.danger) {
  border-color: transparent;
  background: #0b5d45;
  color: #ffffff;
}
.row,
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
}
.row {
  justify-content: space-between;
}
.muted {
  color: var(--muted);
}
.danger,
.notice,
[role='alert'] {
  color: var(--danger);
}
.qr-code {
  display: grid;
  flex: none;
  width: 96px;
}
.pairing-code {
  font-family: ui-monospace, monospace;
  font-size: 22px;
  font-weight: 700;
  white-space: nowrap;
  user-select: all;
}
#pairing {
  justify-items: center;
  gap: 4px;
}
#pairing .qr-code {
  width: 220px;
}
#faults,
#products {
  gap: 4px;
  max-height: 170px;
  overflow-y: auto;
}
#printer {
  max-height: 80vh;
  overflow-y: auto;
}
