export const connection = {
  status: { live: 'Live', reconnecting: 'Reconnecting', offline: 'Offline', demo: 'Demo' },
  statusLabel: 'Connection: {{status}}',
  offlineTitle: 'No connection to the register',
  catalogErrorTitle: 'The menu could not be loaded',
  lastUpdate: 'As of {{time}}.',
  draftsKept: 'Unsent items are kept.',
  tryNow: 'Try now',
  errors: {
    invalid_response: 'The register sent an answer that this app cannot read.',
    response_too_large: 'The register sent more data than this app accepts.',
    server_error: 'The register reports a fault. Check its screen.',
    plugin_disabled: 'The mobile plugin is off. Switch it on at the register.',
    too_many_attempts: 'The register asks to wait a minute.',
    wrong_register: 'Another register now has this address. Pair again in Settings.',
    protocol_unsupported: 'The register needs a newer version of this app.',
  },
};
