import { act, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/ui/chip';
import { assignToColleague, LAGER, renderRooms, SCHNITZEL } from '@tests/support/service-driver';
import { openTab, openTable, pressControl } from '@tests/support/user';

function countAlerts({ playHaptic }) {
  return playHaptic.mock.calls.filter(([kind]) => kind === 'alert').length;
}

describe('a ready course', () => {
  test('is announced on another screen', async () => {
    const { markReady } = await renderRooms([SCHNITZEL]);
    await openTable('1');

    await markReady();

    expect(await screen.findByText('Table 3 · Mains ready')).toBeOnTheScreen();
  });

  test('shares one pill with a second ready course', async () => {
    const { markReady, operator } = await renderRooms([SCHNITZEL]);
    const { id, lines } = operator.createReceipt('t-4', [SCHNITZEL]);
    await markReady();

    await act(() => operator.markLinesReady(id, [lines[0].id]));

    await screen.findByText('2 courses ready');
    expect(screen.queryByText(/Mains ready$/)).not.toBeOnTheScreen();
  });

  test('is hidden during a confirmation, and announced again after it', async () => {
    const { markReady } = await renderRooms([SCHNITZEL, LAGER]);
    await openTable('3');
    await markReady();
    await screen.findByText('Table 3 · Mains ready');

    await pressControl('Repeat');
    await pressControl(/^Send 2 items/);

    await screen.findByText('2 items sent');
    expect(screen.queryByText('Table 3 · Mains ready')).not.toBeOnTheScreen();
    expect(await screen.findByText('Table 3 · Mains ready')).toBeOnTheScreen();
  });

  test('vibrates once, although its receipt changes again', async () => {
    const { markReady, operator, receipt, services } = await renderRooms([SCHNITZEL]);
    await markReady();
    await screen.findByRole('button', { name: /^Table 3, Ready,/ });

    await act(() => operator.addItems(receipt.id, [LAGER]));

    await screen.findByRole('button', { name: /^Table 3, Ready,.*2 lines/ });
    expect(countAlerts(services)).toBe(1);
  });

  test('does not vibrate for the table of a colleague', async () => {
    const app = await renderRooms([SCHNITZEL]);
    await assignToColleague(app);
    await openTab('To do');

    await app.markReady();

    await screen.findByRole(TAB_ROLE, { name: 'Everyone, 1 open' });
    expect(countAlerts(app.services)).toBe(0);
  });
});
