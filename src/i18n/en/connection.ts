export const connection = {
  status: { live: 'Live', reconnecting: 'Reconnecting', offline: 'Offline', demo: 'Demo' },
  statusLabel: 'Connection: {{status}}',
  lastUpdate: 'As of {{time}}',
  unsent_one: '{{count}} item not sent',
  unsent_other: '{{count}} items not sent',
  tryNow: 'Try now',
  pairAgain: 'Pair again',
  causes: {
    unreachable: 'No connection to the register',
    invalid_response: 'The answer cannot be read',
    response_too_large: 'The register sends too much data',
    server_error: 'The register reports a fault',
    plugin_disabled: 'The mobile plugin is off',
    unknown_device: 'The register does not know this device',
    protocol_unsupported: 'This app is too old for the register',
    register_outdated: 'The register’s plugin is too old',
  },
  steps: {
    invalid_response:
      'Check that this device is on the register’s Wi-Fi. If it is, restart the register or pair again.',
    response_too_large: 'Close old receipts at the register.',
    server_error: 'Check its screen.',
    plugin_disabled: 'Switch it on at the register.',
    unknown_device: 'Check that this device is on the right Wi-Fi, or pair again.',
    protocol_unsupported: 'Update the app.',
    register_outdated: 'Ask its vendor for the update.',
  },
  unreachableHelp: {
    ios: 'Check the Wi-Fi, and allow Local Network for this app in the system settings. If the register’s address has changed, pair again.',
    android:
      'Check the Wi-Fi, and switch mobile data off. If the register’s address has changed, pair again.',
  },
  catalog: {
    missingTitle: 'The menu could not be loaded',
    outdatedTitle: 'The menu is out of date',
    causes: {
      unreachable: 'The download did not finish. Move closer to the Wi-Fi.',
      invalid_response: 'This app cannot read it. Check the menu at the register.',
      response_too_large: 'It is too large for this app. Shorten it at the register.',
      server_error: 'The register reports a fault. Check its screen.',
    },
  },
  malformedReceipt: {
    title: 'Check at the register',
    message:
      'This app cannot read this receipt. It is still open: change or pay it at the register.',
    tableMessage: 'This app cannot read a receipt on this table. Change or pay it at the register.',
  },
  otherRoom: 'Other',
  unlistedTable: {
    title: 'This table is gone',
    message: 'The register no longer lists it, and nothing is open on it.',
  },
};
