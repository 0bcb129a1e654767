import { screen } from '@testing-library/react-native';
import { renderPay, renderTable } from '@tests/support/pay-driver';
import { pressControl, pressMenuItem } from '@tests/support/user';

const WARNING = 'Bar phone may have collected €23.40';

async function exitWithChargedCard() {
  const app = await renderPay('€23.40', 'Debit');
  await pressControl('Back');
  await pressControl('Yes, finish later');
  await screen.findByRole('button', { name: 'Repeat' });
  return app;
}

/** Shows Table after another device has left Pay with a debit part. */
async function renderWarning() {
  const app = await renderTable('€23.40');
  const { actions } = await app.connectOtherDevice();
  actions.addPaymentPart(app.receipt.id, 'debit');
  await screen.findByText(WARNING);
  return app;
}

describe('on the device that collected', () => {
  test('a method tap on Table does not replace the charged card', async () => {
    await exitWithChargedCard();

    await pressControl('Cash');

    expect(await screen.findByLabelText('Already collected €23.40')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Remove Cash/)).not.toBeOnTheScreen();
  });

  test('Pay names the unsent items that its amount omits', async () => {
    const { receipt, restartApp } = await exitWithChargedCard();
    await pressControl(/^Receipt 1/);
    await pressControl(/^One more Lager/);

    await restartApp(`/receipt/${receipt.id}/pay`);

    await screen.findByText('1 item not sent');
    expect(screen.getByText('Not included in this payment.')).toBeOnTheScreen();
  });

  test.each([
    ['Split', pressControl],
    ['Move', pressMenuItem],
  ])('%s offers to continue the unfinished payment', async (action, pressAction) => {
    await exitWithChargedCard();

    await pressAction(action);
    await screen.findByText('Finish the payment first');
    await pressControl('Continue the payment');

    expect(await screen.findByLabelText('Remove Debit €23.40')).toBeOnTheScreen();
  });

  test.each([
    ['Split', pressControl, /tap an item/],
    ['Move', pressMenuItem, /choose a table/],
  ])('%s omits the instruction from its subtitle', async (action, pressAction, instruction) => {
    await exitWithChargedCard();

    await pressAction(action);

    await screen.findByText('Finish the payment first');
    expect(screen.queryByText(instruction)).not.toBeOnTheScreen();
  });
});

describe('on another device', () => {
  test.each([
    ['Debit', pressControl],
    ['Split', pressControl],
    ['Move', pressMenuItem],
  ])('%s asks first', async (action, pressAction) => {
    await renderWarning();

    await pressAction(action);

    expect(await screen.findByRole('heading', { name: WARNING })).toBeOnTheScreen();
  });

  test('declining to continue sends no lock request and no unbooked amount', async () => {
    const { network } = await renderWarning();

    await pressControl('Debit');
    await pressControl('Let Bar phone finish');

    await screen.findByRole('button', { name: 'Repeat' });
    expect(network.requests).not.toContainEqual(expect.stringMatching(/^PUT/));
  });

  test('accepting the warning applies the pressed method', async () => {
    await renderWarning();

    await pressControl('Debit');
    await pressControl('Go on, Bar phone refunds it');

    expect(await screen.findByLabelText('Card terminal €23.40')).toBeOnTheScreen();
  });
});
