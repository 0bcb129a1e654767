import { act, screen, waitFor } from '@testing-library/react-native';
import { systemClock } from '@/platform/clock';
import { TAB_ROLE } from '@/ui/chip';
import { lightColors } from '@/ui/tokens';
import { waitForPay } from '@tests/support/pay-driver';
import { assignToColleague, LAGER, renderRooms, SCHNITZEL } from '@tests/support/service-driver';
import { createTimerlessClock } from '@tests/support/timerless-clock';
import { countPresses, openTab, pressControl } from '@tests/support/user';

const HELD_SORBET = { productId: 'sorbet', qty: 1, isHeld: true };

describe('from Rooms', () => {
  test('a held course is fired in 2 taps', async () => {
    const { getKitchenStatus } = await renderRooms([{ ...SCHNITZEL, isHeld: true }]);

    const pressCount = await countPresses(async () => {
      await openTab('To do, 1 open');
      await pressControl('Fire: Table 3 · Mains held');
      await waitFor(() => expect(getKitchenStatus()).toBe('fired'));
    });

    expect(pressCount).toBe(2);
  });

  test('a ready course is served in 2 taps', async () => {
    const { getKitchenStatus, markReady } = await renderRooms([SCHNITZEL]);
    await markReady();

    const pressCount = await countPresses(async () => {
      await openTab('To do, 1 open');
      await pressControl('Served: Table 3 · Mains ready');
      await waitFor(() => expect(getKitchenStatus()).toBe('served'));
    });

    expect(pressCount).toBe(2);
  });
});

describe('To do', () => {
  test('lists a fired course without counting it', async () => {
    await renderRooms([SCHNITZEL]);

    await openTab('To do');

    expect(await screen.findByRole('heading', { name: 'In the kitchen' })).toBeOnTheScreen();
  });

  test('disables Fire for the next course directly after Fire', async () => {
    await renderRooms([{ ...SCHNITZEL, isHeld: true }, HELD_SORBET]);
    await openTab('To do, 1 open');

    await pressControl('Fire: Table 3 · Mains held');

    const name = 'Fire: Table 3 · Desserts held';
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  test('enables Fire for a course whose previous course was fired a minute ago', async () => {
    let offsetMs = -60_000;
    await renderRooms([], {
      registerClock: { ...systemClock, getTimeMs: () => Date.now() + offsetMs },
      prepareRegister(operator) {
        operator.createReceipt('t-3', [SCHNITZEL, HELD_SORBET]);
        offsetMs = 0;
      },
    });

    await openTab('To do, 1 open');

    const name = 'Fire: Table 3 · Desserts held';
    expect(await screen.findByRole('button', { name })).toBeEnabled();
  });

  test('sums the equal dishes of a ready course, and names their seats', async () => {
    const { markReady } = await renderRooms([
      { productId: 'kaesespaetzle', qty: 1, seatNumber: 3 },
      { productId: 'kaesespaetzle', qty: 2, seatNumber: 1 },
    ]);
    await markReady();

    await openTab('To do, 1 open');

    expect(await screen.findByText('3× Käsespätzle (Seat 1, 3)')).toBeOnTheScreen();
  });

  test('shows the note of a ready dish in the note color', async () => {
    const { markReady } = await renderRooms([{ ...SCHNITZEL, note: 'Nut allergy' }]);
    await markReady();

    await openTab('To do, 1 open');

    expect(await screen.findByText('Nut allergy')).toHaveStyle({ color: lightColors.note });
  });

  describe('after Served on the first of two rows', () => {
    const listServedLabels = () =>
      screen
        .getAllByLabelText(/^Served: /, { includeHiddenElements: true })
        .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

    async function serveFirstRow(options) {
      await renderRooms([], {
        prepareRegister(operator) {
          for (const tableId of ['t-3', 't-4']) {
            const { id, lines } = operator.createReceipt(tableId, [SCHNITZEL]);
            operator.markLinesReady(id, [lines[0].id]);
          }
        },
        ...options,
      });
      await openTab('To do, 2 open');
      await pressControl('Served: Table 3 · Mains ready');
      await screen.findByRole(TAB_ROLE, { name: 'To do, 1 open' });
    }

    test('keeps the second row in its position', async () => {
      await serveFirstRow({ services: { clock: createTimerlessClock() } });

      expect(listServedLabels()).toEqual([
        'Served: Table 3 · Mains ready',
        'Served: Table 4 · Mains ready',
      ]);
    });

    test('removes the first row after a delay', async () => {
      await serveFirstRow();

      await waitFor(() => expect(listServedLabels()).toEqual(['Served: Table 4 · Mains ready']));
    });
  });

  test('opens Pay for a printed bill', async () => {
    const { connectOtherDevice, receipt } = await renderRooms([LAGER]);
    const { actions } = await connectOtherDevice();
    await act(() => actions.requestPrint(receipt, { kind: 'interim_bill' }));
    await openTab('To do, 1 open');

    await pressControl('Pay: Table 3 · wants to pay');

    expect(await waitForPay()).toBeOnTheScreen();
  });

  test('repeats the round of a table without an order for 30 minutes', async () => {
    let offsetMs = -31 * 60_000;
    const registerClock = { ...systemClock, getTimeMs: () => Date.now() + offsetMs };
    const { operator } = await renderRooms([], {
      registerClock,
      prepareRegister(registerOperator) {
        registerOperator.createReceipt('t-3', [LAGER]);
        offsetMs = 0;
      },
    });
    await openTab('To do, 1 open');

    await pressControl('Repeat: Table 3 · quiet');
    await pressControl(/^Send 2 items/);

    await screen.findByText('Nothing to do');
    expect(operator.listReceipts()[0].lines.map(({ qty }) => qty)).toEqual([2, 2]);
  });

  test('shows the task of a colleague only under Everyone', async () => {
    await assignToColleague(await renderRooms([{ ...SCHNITZEL, isHeld: true }]));
    await openTab('To do');
    await screen.findByText('Nothing to do');

    await pressControl('Everyone, 1 open', TAB_ROLE);

    expect(await screen.findByText('Bar phone · Ordered just now')).toBeOnTheScreen();
  });
});
