export const settings = {
  title: 'Settings',
  register: 'Register',
  name: 'Name',
  address: 'Address',
  demoAddress: 'On this device',
  pairAgain: 'Pair again',
  device: 'This device',
  label: 'Label',
  keepScreenOn: 'Keep screen on',
  version: 'Version',
  uiVersion: 'Interface',
  appVersion: 'App',
  rename: {
    title: 'Device label',
    subtitle: 'Colleagues see it while you take a payment.',
    save: 'Save',
    missing: 'Enter a label.',
    tooLong: 'Use at most {{max}} characters.',
  },
  disconnect: {
    action: 'Disconnect',
    title: 'Disconnect this device?',
    message: 'To use it again, you need a new pairing code from the register.',
    offlineMessage:
      'There is no connection, so the register is not told. Remove this device at the register too.',
    demoMessage: 'The demo and its receipts are deleted.',
    confirm: 'Disconnect now',
    deletionTitle: 'This will be lost',
  },
  unsentData: {
    items: '{{items}} not sent',
    unknown: 'A change that may have arrived',
    parts: '{{amount}} entered as payment',
    unprintedReceipt: 'Receipt {{number}} not printed',
    notices_one: '{{count}} unread warning',
    notices_other: '{{count}} unread warnings',
    notLoaded: 'Saved data that could not be opened',
    otherRegister: 'Unsent items or payments for another register',
  },
  storage: {
    startOver: 'Delete it and start over',
    read_failed: {
      title: 'Saved data cannot be read yet',
      message: 'Nothing is deleted, and the app keeps trying. If this stays, restart the device.',
    },
    newer_format: {
      title: 'This data needs a newer version',
      message:
        'A newer version of the app saved it. Load that version, or update the app. Nothing is deleted.',
    },
  },
  update: {
    available: 'New version available – load now',
    shortNotice: 'New version',
    notice: 'New version available',
    load: 'Load new version',
    withdrawn: 'The register no longer offers version {{version}}. You keep the current version.',
    downloading: 'Loading version {{version}}',
    waiting: 'Waiting for the register to confirm your last change',
    failedTitle: 'The new version was not loaded',
    rollbackTitle: 'This version keeps closing',
    rollbackMessage:
      'Close the app and open it again to return to its original version. Nothing is deleted.',
    failures: {
      updates_disabled: 'This build of the app cannot load versions from the register.',
      runtime_mismatch: 'It needs a newer app. Update the app itself first.',
      download_failed:
        'The download failed or its signature is wrong. You keep the current version.',
      reopen_required: 'Close the app and open it again to finish.',
    },
  },
};
