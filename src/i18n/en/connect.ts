export const connect = {
  appName: 'Tableside',
  title: 'Connect to your register',
  message: 'Scan the QR code on the register.\nThis device must be on the same Wi-Fi.',
  manual: 'Manual',
  tryDemo: 'Try the demo',
  manualTitle: 'Connect manually',
  host: 'Host',
  port: 'Port',
  code: 'Pairing code',
  help: {
    code: {
      title: 'Look at the register’s screen',
      text: 'Its mobile plugin shows the host, the port and the code beside the QR code.',
    },
    network: {
      title: 'Use the same Wi-Fi',
      text: 'A guest network usually cannot reach the register.',
    },
    demo: { title: 'No register yet?', text: 'Enter DEMO as the host.' },
  },
  submit: 'Connect',
  pairing: 'Connecting…',
  revoked: {
    title: 'This device was removed at the register',
    message: 'Pair it again to continue. Unsent items are kept.',
  },
  credentials_missing: {
    title: 'This device must be paired again',
    message: 'Its access to the register is missing. Unsent items are kept.',
  },
  switchRegister: {
    title: 'Switch to another register?',
    message:
      'This device still holds data for {{name}}. It returns when you pair with that register again. Disconnect deletes it.',
    listTitle: 'Not at the register yet',
    confirm: 'Switch anyway',
  },
  fieldErrors: {
    host_missing: 'Enter the address that the register shows.',
    host_malformed: 'Enter four numbers without leading zeros, like 192.168.1.20.',
    host_not_allowed: 'This is not a local address. It must start with 10, 172.16–31 or 192.168.',
    port_invalid: 'The port is a number from 1 to 65535.',
    code_missing: 'Enter the code that the register shows.',
    code_length_invalid: 'The code must have 16 characters.',
    code_character_invalid: 'The code has only digits and the letters A to Z, without U.',
  },
  failures: {
    foreign_qr: {
      title: 'This is not a register code',
      message: 'Point the camera at the pairing code on the register’s screen.',
    },
    unreachable: {
      title: 'The register is unreachable',
      message: 'Check its address, and that this device is on the same Wi-Fi.',
    },
    plugin_disabled: {
      title: 'The mobile plugin is off',
      message: 'Switch it on at the register, then try again.',
    },
    pairing_code_invalid: {
      title: 'This code is wrong or already used',
      message: 'Each code works once. Use the one that the register shows now.',
    },
    pairing_code_expired: {
      title: 'This code has expired',
      message: 'Show a new code on the register and use that one.',
    },
    host_not_allowed: {
      title: 'This is not a local address',
      message: 'The app connects only to a register on your own network.',
    },
    local_network_denied: {
      title: 'Local network access is off',
      message: 'Allow this app to reach nearby devices in the system settings.',
    },
    protocol_unsupported: {
      title: 'This app is too old for the register',
      message: 'Update the app, then try again.',
    },
    storage_failed: {
      title: 'This device cannot save',
      message: 'Free up some storage, then try again.',
    },
    register_outdated: {
      title: 'The register’s plugin is too old',
      message: 'It cannot encrypt. Ask its vendor for the update, then try again.',
    },
    server_error: {
      title: 'The register reports a fault',
      message: 'Check its screen, then try again.',
    },
    invalid_response: {
      title: 'No register at this address',
      message: 'Something else answered. Check the host and the port.',
    },
  },
  unreachableHelp: {
    ios: 'Local Network must be on for this app in the system settings.',
    android: 'If the Wi-Fi has no internet, switch mobile data off.',
  },
};
