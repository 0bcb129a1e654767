import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { createBasicCatalog } from '@tests/support/basic-register';
import { enterAmount, renderPay } from '@tests/support/pay-driver';
import { renderApp } from '@tests/support/render-app';
import { countPresses, openTab, pressControl, typeText } from '@tests/support/user';

const PRINT_CATALOG = { ...createBasicCatalog(), capabilities: ['tips', 'prints'] };

const PAYMENTS = [
  [{ method: 'cash', amountCents: 2340, tipCents: 160, tenderedCents: 5000 }],
  [{ method: 'debit', amountCents: 8620, tipCents: 880 }],
  [
    { method: 'voucher', amountCents: 1000 },
    { method: 'cash', amountCents: 500 },
  ],
];

/** Renders Rooms with a stored shift of PAYMENTS and an opening float of €100.00. */
function renderStoredShift(options) {
  const paidAt = '2027-01-08T17:30:00.000Z';
  const entries = PAYMENTS.map((parts, index) => ({
    id: `payment-${index}`,
    receiptId: `receipt-${index}`,
    tableId: `t-${index + 1}`,
    registerReceiptNo: `A-${index + 1}`,
    paidAt,
    parts,
  }));
  const data = { startedAt: paidAt, openingFloatCents: 10_000, entries };
  const storage = createMemoryStorage();
  storage.setItem('shift-1.simulated-register', JSON.stringify({ formatVersion: 1, data }));
  return renderApp({ services: { storage }, ...options });
}

async function renderShift(options) {
  const app = await renderStoredShift(options);
  await openTab('Shift');
  return app;
}

async function renderPaidReceipt(options) {
  const app = await renderPay('€23.40', 'Cash', options);
  await pressControl(/^Finish/);
  await screen.findByText('Receipt R-0001 printed');
  return app;
}

function listPrintKinds(operator) {
  return operator
    .listPrintJobs()
    .map(({ kind }) => kind)
    .filter((kind) => kind !== 'order');
}

describe('totals', () => {
  test('shows the cash and the tips of this shift in 1 press from Rooms', async () => {
    await renderStoredShift();

    const pressCount = await countPresses(() => openTab('Shift'));

    expect(await screen.findByLabelText('Cash in your wallet €130.00')).toBeVisible();
    expect(screen.getByLabelText('Tips €10.40, €8.80 by card')).toBeVisible();
    expect(pressCount).toBe(1);
  });

  test('shows the totals of cards and vouchers', async () => {
    await renderShift();

    expect(await screen.findByLabelText('Cards €86.20, 1 payment')).toBeVisible();
    expect(screen.getByLabelText('Vouchers €10.00, 1 payment')).toBeVisible();
  });

  test('shows no tips on a register without the tips capability', async () => {
    await renderApp({ catalog: { ...createBasicCatalog(), capabilities: [] } });

    await openTab('Shift');

    expect(await screen.findByText('Start €0.00 + sales €0.00')).toBeVisible();
    expect(screen.queryByText('Tips')).not.toBeOnTheScreen();
  });

  test('says that it covers this device only', async () => {
    await renderShift();

    expect(
      await screen.findByText('Covers this device only. It is not the register’s closing.'),
    ).toBeVisible();
  });

  test('adds a typed opening float to the wallet', async () => {
    await renderApp();
    await openTab('Shift');

    await enterAmount(/^Change the starting cash/, '150.5');
    await pressControl('Save');

    expect(await screen.findByLabelText('Cash in your wallet €150.50')).toBeVisible();
  });

  test('an empty shift asks for the opening float only until it is entered', async () => {
    await renderApp();
    await openTab('Shift');
    await screen.findByText(/^Tap the pencil/);

    await enterAmount(/^Change the starting cash/, '100');
    await pressControl('Save');

    expect(await screen.findByText('The payments you take appear here.')).toBeVisible();
  });

  test('opens a payment with its parts', async () => {
    await renderShift();

    await pressControl(/^Table 1, A-1/);

    expect(
      await screen.findByLabelText('Cash, €50.00 given, €25.00 back, €23.40, + €1.60 tip'),
    ).toBeOnTheScreen();
  });
});

describe('prints', () => {
  test('prints a business receipt in 1 press after Finish', async () => {
    const { operator } = await renderPaidReceipt({ catalog: PRINT_CATALOG });

    const pressCount = await countPresses(() => pressControl('Business receipt'));

    await waitFor(() => expect(listPrintKinds(operator)).toEqual(['receipt', 'business_receipt']));
    expect(pressCount).toBe(1);
  });

  test('prints a copy from a payment of the shift', async () => {
    const { operator } = await renderPaidReceipt({ catalog: PRINT_CATALOG });
    await pressControl('Dismiss');
    await openTab('Shift');

    await pressControl(/^Table 2, R-0001/);
    await pressControl('Copy');

    await waitFor(() => expect(listPrintKinds(operator)).toEqual(['receipt', 'receipt_copy']));
  });

  test('offers no print without the capability', async () => {
    await renderPaidReceipt();

    expect(screen.queryByText('Business receipt')).toBeNull();
  });
});

describe('Count cash', () => {
  test('names the payment that explains a shortage', async () => {
    await renderShift();

    await enterAmount('Count cash', '125');

    expect(await screen.findByLabelText('Short €5.00')).toBeOnTheScreen();
    expect(screen.getByText('Was this cash payment made by card?')).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: /^Table 3, A-3/ })).toBeOnTheScreen();
  });

  test('announces the difference to screen readers', async () => {
    await renderShift();

    await enterAmount('Count cash', '129');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Short €1.00',
      { queue: true },
    );
  });

  test('confirms an exact count', async () => {
    await renderShift();

    await enterAmount('Count cash', '130');

    expect(await screen.findByText('Your wallet is exactly right.')).toBeOnTheScreen();
  });
});

describe('End shift', () => {
  test('shows the cash sales as the amount to hand in', async () => {
    await renderShift();

    await pressControl('End shift');

    expect(await screen.findByLabelText('Cash to hand in €28.40')).toBeVisible();
  });

  test('lists an unbooked part and its open table', async () => {
    const { restartApp } = await renderPay('€23.40', 'Debit');
    await restartApp();
    await openTab('Shift');

    await pressControl('End shift');

    expect(await screen.findByText(/Table 2: €23.40 entered as payment/)).toBeVisible();
    expect(screen.getByText('1 table is still open')).toBeVisible();
  });

  test('starts the next shift with the opening float and the next name', async () => {
    await renderShift();
    await pressControl('End shift');

    await typeText('Who uses this device next?', ' Ben ');
    await pressControl('End shift now');
    await screen.findByText(/^Ended shift/);
    await pressControl('Back');

    expect(await screen.findByLabelText('Cash in your wallet €100.00')).toBeVisible();
    expect(screen.getByText('Ben')).toBeVisible();
  });

  test('opens an ended shift from Past shifts after a restart', async () => {
    const { restartApp } = await renderShift();
    await pressControl('End shift');
    await pressControl('End shift now');
    await screen.findByText(/^Ended shift/);
    await restartApp();
    await openTab('Shift');

    await pressControl('Past shifts');
    await pressControl(/Garden phone .* €124.60, \+ €10.40 tip$/);

    expect(await screen.findByRole('button', { name: /^Table 2, A-2/ })).toBeVisible();
  });

  test('reports that a full storage leaves the shift open', async () => {
    const { services } = await renderShift();
    await pressControl('End shift');
    services.storage.setItem = () => {
      throw new Error('No space left');
    };

    await pressControl('End shift now');

    expect(await screen.findByText('Not saved')).toBeVisible();
  });
});

test('names the shift before Disconnect deletes it', async () => {
  await renderStoredShift();
  await openTab('Settings');

  await pressControl('Disconnect');

  expect(await screen.findByText('This shift, with €130.00 in the wallet')).toBeOnTheScreen();
});
