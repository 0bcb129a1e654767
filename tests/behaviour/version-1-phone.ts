import formatVersion1 from './stored-format-1.json';

/** Restarts `phone` with what the first release stored: `documents`, and a token without a key. */
export function restoreVersion1Phone(phone, documents = formatVersion1) {
  for (const [storageName, documentsByKey] of Object.entries(documents)) {
    for (const [key, document] of Object.entries(documentsByKey)) {
      phone.services[storageName].setItem(key, JSON.stringify(document));
    }
  }
  phone.services.secureStorage.setItem('device-token', 'token-1');
  phone.restartApp();
  return phone;
}
