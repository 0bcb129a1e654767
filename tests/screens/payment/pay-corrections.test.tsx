import { screen } from '@testing-library/react-native';
import { performSystemBack } from '@tests/support/order-driver';
import { enterAmount, getFinishButton, renderPay } from '@tests/support/pay-driver';
import { pressControl } from '@tests/support/user';

async function answerExitQuestion(answer) {
  await pressControl('Back');
  await pressControl(answer);
  await screen.findByRole('button', { name: 'Repeat' });
}

/** Of €39.90, the guest has paid €23.40 by debit. Pay shows no uncollected part. */
async function renderCollectedDebit() {
  await renderPay('€39.90', 'Debit');
  await enterAmount('Amount €39.90', '23.4');
  await answerExitQuestion('Yes, finish later');
  await pressControl('Continue the payment');
}

describe('exiting Pay', () => {
  test('can be cancelled', async () => {
    await renderPay('€23.40', 'Debit');

    await pressControl('Back');
    await pressControl('Stay and finish');

    expect(getFinishButton()).toBeEnabled();
  });

  test('asks on the Android back button and the iOS swipe too', async () => {
    await renderPay('€23.40', 'Debit');

    await performSystemBack();

    expect(await screen.findByText('Has the guest paid €23.40?')).toBeOnTheScreen();
  });

  test('keeps a paid debit and its tip when a later credit part was not paid', async () => {
    await renderPay('€39.90', 'Debit');
    await enterAmount('Amount €39.90', '21');
    await pressControl('Done');
    await pressControl('€23 €2 tip');
    await answerExitQuestion('Yes, finish later');
    await pressControl('Credit');
    await screen.findByLabelText('Card terminal €18.90');
    await answerExitQuestion('No, remove it');

    await pressControl('Continue the payment');

    expect(await screen.findByLabelText('Debit, + €2.00 tip, Collected')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining €18.90')).toBeOnTheScreen();
  });

  test('asks only about the uncollected part', async () => {
    await renderCollectedDebit();
    await pressControl('Cash');

    await pressControl('Back');

    expect(await screen.findByText('Has the guest paid €16.50?')).toBeOnTheScreen();
  });

  test('includes the tip of a cash part in the question', async () => {
    await renderPay('€60.00', 'Cash');
    await pressControl('€65 €5 tip');

    await pressControl('Back');

    expect(await screen.findByText('Has the guest paid €65.00?')).toBeOnTheScreen();
  });

  test('includes the tip after the method has changed from Debit to Cash', async () => {
    await renderPay('€18.20', 'Debit');
    await pressControl('€20 €1.80 tip');
    await pressControl('Cash');

    await pressControl('Back');

    expect(await screen.findByText('Has the guest paid €20.00?')).toBeOnTheScreen();
  });
});

describe('an amount above its limit', () => {
  async function renderTypedExcess() {
    await renderPay('€25.00', 'Debit');
    await enterAmount('Other type it', '27');
    await enterAmount('Amount €25.00', '250');
    await screen.findByText('Too much: only €25.00 is left to pay');
  }

  test('disables Done', async () => {
    await renderTypedExcess();

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('reverts to the previous amount and tip on Back', async () => {
    await renderTypedExcess();

    await pressControl('Back');

    expect(await screen.findByText(/^Debit €25.00 \+ €2.00 tip is not booked/)).toBeOnTheScreen();
  });

  test('removes a part that was only prefilled on Back', async () => {
    await renderPay('€25.00', 'Debit');
    await enterAmount('Amount €25.00', '250');
    await screen.findByText('Too much: only €25.00 is left to pay');

    await pressControl('Back');

    await screen.findByRole('button', { name: 'Repeat' });
    expect(screen.queryByText('Continue the payment')).not.toBeOnTheScreen();
  });
});

test('asks before it books a tip of €6,440.00 on €60.00', async () => {
  const { operator } = await renderPay('€60.00', 'Debit');
  await enterAmount('Other type it', '6500');

  await pressControl(/^Finish/);
  await screen.findByText('A tip of €6,440.00?');
  await pressControl('Cancel');

  expect(screen.getByLabelText('Card terminal €60.00')).toBeOnTheScreen();
  expect(operator.listPayments()).toEqual([]);
});

test('keeps a collected part when its refund is cancelled', async () => {
  await renderCollectedDebit();

  await pressControl('Remove Debit €23.40');
  await screen.findByText('Refund €23.40?');
  await pressControl('Cancel');

  expect(screen.getByLabelText('Remaining €16.50')).toBeOnTheScreen();
});

test('lowers a collected part once its refund is confirmed', async () => {
  await renderCollectedDebit();

  await enterAmount('Amount €23.40', '20');
  await pressControl('Done');
  await pressControl('Refund €3.40');

  expect(screen.getByLabelText('Remaining €19.90')).toBeOnTheScreen();
});

test("changes the method of a declined share through the part's icon", async () => {
  await renderPay('€60.00', 'Debit');
  await pressControl('Share evenly');
  await pressControl('3 guests €20.00');

  await pressControl('Change the method');
  await pressControl('Pay with Cash');

  expect(screen.getByLabelText('Guest 1 · Cash, Not collected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remaining €40.00')).toBeOnTheScreen();
});
