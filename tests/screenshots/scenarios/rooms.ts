import { findReceiptId, seedEvening } from '../evening';

export const ROOMS_SCENARIOS = [
  {
    state: 'live',
    isMain: true,
    async enterState({ operator, otherDevice, waitForText }) {
      otherDevice.actions.openPayment(findReceiptId(operator, 't-4'));
      await waitForText('Bar phone');
    },
  },
].map((scenario) => ({ screen: 'rooms', prepareRegister: seedEvening, ...scenario }));
