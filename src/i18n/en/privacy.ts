export const privacy = {
  title: 'Privacy',
  headline: 'Your data stays in the restaurant',
  summary:
    'The app talks only to your register. It has no account, no advertising and no analytics.',
  topics: {
    sent: {
      title: 'Sent to the register',
      text: 'Orders, receipt names, payments, voucher codes, and this device’s label, language and random ID. They travel encrypted over your Wi-Fi, never to the internet.',
    },
    stored: {
      title: 'Kept on this device',
      text: 'The pairing, your settings, the menu, open receipts, frequent items, recent requests, your shifts, and whatever the register has not booked yet. None of it goes into backups.',
    },
    retention: {
      title: 'For how long',
      text: 'Unbooked items and payments stay until you send or discard them. A shift stays until {{shiftCount}} later ones have ended; it holds receipt names, but no voucher codes. Frequent items and requests stay until you disconnect.',
    },
    camera: {
      title: 'Camera',
      text: 'It only reads pairing and voucher codes. No picture is saved or sent.',
    },
    guests: {
      title: 'Guests and cards',
      text: 'The app never sees card details. The register keeps special requests and receipt names, so enter no more about a guest than you need.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Disconnect deletes all of this from the device, except your settings and the register address that a new version was loaded from. For what the register keeps, ask the restaurant’s management.',
    },
  },
};
