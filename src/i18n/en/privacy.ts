export const privacy = {
  title: 'Privacy',
  headline: 'Your data stays in the restaurant',
  summary:
    'The app talks only to your register. It has no account, no advertising and no analytics.',
  topics: {
    sent: {
      title: 'Sent to the register',
      text: 'Orders, payments, voucher codes, and this device’s label, language and random ID. They travel encrypted over your Wi-Fi, never to the internet.',
    },
    stored: {
      title: 'Kept on this device',
      text: 'The pairing, your settings, the menu, open receipts, frequent items and requests, the payments of this shift and the last 14 (with receipt names, without voucher codes), and whatever the register has not booked yet. None of it goes into backups.',
    },
    camera: {
      title: 'Camera',
      text: 'It only reads pairing and voucher codes. No picture is saved or sent.',
    },
    guests: {
      title: 'Guests and cards',
      text: 'The app never sees card details. The register keeps special requests, so leave guests’ names out of them.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Disconnect deletes the pairing, your shifts and all of the register’s data from this device. For what the register keeps, ask the restaurant’s management.',
    },
  },
};
