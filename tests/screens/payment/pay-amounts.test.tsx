import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createBasicCatalog } from '@tests/support/basic-register';
import { enterAmount, getFinishButton, renderPay, renderTable } from '@tests/support/pay-driver';
import { renderApp } from '@tests/support/render-app';
import { openTable, pressControl } from '@tests/support/user';

test('announces the change for a banknote key', async () => {
  await renderPay('€23.40', 'Cash');

  await pressControl('€50 €26.60 back');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Change €26.60',
    { queue: true },
  );
});

test('disables Finish while the tendered cash is below the amount', async () => {
  await renderPay('€23.40', 'Cash');

  await enterAmount('Given €23.40', '10');

  expect(screen.getByLabelText('Short by €13.40')).toBeOnTheScreen();
  expect(getFinishButton()).toBeDisabled();
});

test('assigns what the tendered cash does not cover to the next method', async () => {
  await renderPay('€23.40', 'Cash');
  await enterAmount('Given €23.40', '10');

  await pressControl('Credit');

  expect(screen.getByLabelText('Card terminal €13.40')).toBeOnTheScreen();
  expect(getFinishButton()).toBeEnabled();
});

test('books a €1.80 tip and €30.00 change for €20 charged on €18.20 and €50 tendered', async () => {
  const { operator } = await renderPay('€18.20', 'Cash');

  await pressControl('€20 €1.80 tip');
  await pressControl('€50 €30 back');
  await pressControl('Finish · €20.00');

  await screen.findByText('Table 2 is paid');
  expect(operator.listPayments()).toMatchObject([
    { changeCents: 3000, parts: [{ amountCents: 1820, tipCents: 180, tenderedCents: 5000 }] },
  ]);
});

test('converts the change to the tip', async () => {
  await renderPay('€23.40', 'Cash');
  await pressControl('€30 €6.60 back');

  await pressControl('Keep the change');

  expect(screen.getByText('+ €6.60 tip')).toBeOnTheScreen();
  expect(screen.getByLabelText('Collect in cash €30.00')).toBeOnTheScreen();
});

test('shows a typed total as the amount for the card terminal', async () => {
  await renderPay('€23.40', 'Debit');

  await enterAmount('Other type it', '27.5');

  expect(screen.getByLabelText('Card terminal €27.50')).toBeOnTheScreen();
  expect(screen.getByText('+ €4.10 tip')).toBeOnTheScreen();
});

test('disables Finish while the typed total is below the amount', async () => {
  await renderPay('€23.40', 'Debit');

  await enterAmount('Other type it', '2');

  expect(await screen.findByText('The total must be at least €23.40')).toBeOnTheScreen();
  expect(getFinishButton()).toBeDisabled();
});

test('offers no tip on a register without the tips capability', async () => {
  await renderPay('€23.40', 'Cash', {
    catalog: { ...createBasicCatalog('en'), capabilities: [] },
  });

  await pressControl('€30 €6.60 back');

  expect(screen.queryByText(/Guest pays|tip$|Keep the change/)).not.toBeOnTheScreen();
});

test('prefills the next even share on each method tap', async () => {
  await renderPay('€10.00', 'Cash');

  await pressControl('Share evenly');
  await pressControl('3 guests €3.34');
  await pressControl('Debit');
  await pressControl('Credit');

  expect(screen.getByLabelText('Remove Cash €3.34')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove Debit €3.33')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove Credit €3.33')).toBeOnTheScreen();
});

test('returns the amount of a removed part to the remaining amount', async () => {
  await renderPay('€23.40', 'Debit');

  await pressControl('Remove Debit €23.40');

  expect(screen.getByLabelText('Remaining €23.40')).toBeOnTheScreen();
});

test('closes a receipt of €0.00 without parts', async () => {
  const { operator } = await renderPay('€0.00', 'Cash');

  await pressControl('Finish · €0.00');

  await screen.findByText('Table 2 is paid');
  expect(operator.listPayments()).toMatchObject([{ parts: [] }]);
});

test('refers a negative total to the register', async () => {
  await renderTable('−€1.50');

  await pressControl('Cash');

  expect(await screen.findByText('Pay out at the register')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Finish/ })).not.toBeOnTheScreen();
});

test('shows the receipt beside Pay on a tablet', async () => {
  await renderPay('€23.40', 'Cash', { window: { width: 1180, height: 820 } });

  expect(screen.getByText('Wiener Schnitzel')).toBeOnTheScreen();
});

test.each([
  ['landscape', { width: 1180, height: 820 }],
  ['portrait', { width: 820, height: 1180 }],
])('types the tendered cash on the permanent keypad of a tablet in %s', async (_name, window) => {
  await renderPay('€23.40', 'Cash', { window });

  await pressControl('4');
  await pressControl('0');

  expect(screen.getByLabelText('Change €16.60')).toBeOnTheScreen();
});

test('shows both the terminal amount and the change of a mixed payment', async () => {
  await renderPay('€23.40', 'Cash');
  await enterAmount('Amount €23.40', '10');
  await enterAmount('Given €10.00', '20');

  await pressControl('Credit');

  expect(screen.getByLabelText('Card terminal €13.40')).toBeOnTheScreen();
  expect(screen.getByLabelText('Change €10.00')).toBeOnTheScreen();
});

test("shows the last guest's change in the result", async () => {
  await renderPay('€60.00', 'Cash');
  await pressControl('Share evenly');
  await pressControl('3 guests €20.00');
  await pressControl('€50 €30 back');
  await pressControl('Debit');
  await pressControl('Cash');
  await pressControl('€22 €2 tip');
  await pressControl('€30 €8 back');

  await pressControl('Finish · €62.00');

  await screen.findByText('Table 2 is paid');
  expect(screen.getByText('€8.00')).toBeOnTheScreen();
  expect(screen.getByText('Cash €20.00 + €2.00 tip')).toBeOnTheScreen();
});

describe('other currencies', () => {
  async function renderCashPayment(totalCents, catalogFields) {
    await renderApp({
      catalog: { ...createBasicCatalog('en'), ...catalogFields },
      prepareRegister(operator) {
        operator.updateProduct('lager', { priceCents: totalCents });
        operator.createReceipt('t-2', [{ productId: 'lager', qty: 1 }]);
      },
    });
    await openTable('2');
    await pressControl('Cash');
  }

  const RUPIAH = { currency: 'IDR', cashIncrementCents: 10_000 };

  test("offers the register's banknotes, without decimals", async () => {
    const banknoteDenominationsCents = [100_000, 200_000, 500_000, 1_000_000];
    await renderCashPayment(430_000, {
      currency: 'JPY',
      cashIncrementCents: 100,
      banknoteDenominationsCents,
    });

    expect(await screen.findByLabelText('¥5,000 ¥700 back')).toBeOnTheScreen();
    expect(screen.getByLabelText('¥10,000 ¥5,700 back')).toBeOnTheScreen();
  });

  test('accepts a seventh digit', async () => {
    await renderCashPayment(115_000_000, RUPIAH);

    await enterAmount(/^Given IDR/, '1200000');

    expect(screen.getByLabelText(/^Change IDR\s50,000$/)).toBeOnTheScreen();
  });

  test('names the limit at a tenth digit', async () => {
    await renderCashPayment(115_000_000, RUPIAH);

    await enterAmount(/^Given IDR/, '1200000000');

    expect(screen.getByText('At most 9 digits before the decimal point')).toBeOnTheScreen();
  });
});
