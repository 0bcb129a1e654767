import type { Translations } from '@/i18n/en/translations';

export const connection: Translations['connection'] = {
  status: { live: 'Live', reconnecting: 'Verbindet …', offline: 'Offline', demo: 'Demo' },
  statusLabel: 'Verbindung: {{status}}',
  lastUpdate: 'Stand {{time}}',
  unsent_one: '{{count}} nicht gesendet',
  unsent_other: '{{count}} nicht gesendet',
  tryNow: 'Erneut',
  pairAgain: 'Neu koppeln',
  causes: {
    unreachable: 'Keine Verbindung zur Kasse',
    invalid_response: 'Die Antwort ist nicht lesbar',
    response_too_large: 'Die Kasse sendet zu viele Daten',
    server_error: 'Die Kasse meldet einen Fehler',
    plugin_disabled: 'Das Mobil-Plugin ist aus',
    unknown_device: 'Die Kasse kennt dieses Gerät nicht',
    protocol_unsupported: 'Diese App ist zu alt für die Kasse',
    register_outdated: 'Das Plugin der Kasse ist zu alt',
  },
  steps: {
    invalid_response:
      'Ist dieses Gerät im WLAN der Kasse? Wenn ja, die Kasse neu starten oder neu koppeln.',
    response_too_large: 'Alte Bons an der Kasse abschließen.',
    server_error: 'Bitte dort nachsehen.',
    plugin_disabled: 'Bitte an der Kasse einschalten.',
    unknown_device: 'Ist dieses Gerät im richtigen WLAN? Wenn ja, neu koppeln.',
    protocol_unsupported: 'Bitte die App aktualisieren.',
    register_outdated: 'Bitte beim Hersteller das Update anfordern.',
  },
  unreachableHelp: {
    ios: 'WLAN prüfen und in den Systemeinstellungen „Lokales Netzwerk“ für diese App erlauben. Hat die Kasse eine neue Adresse, neu koppeln.',
    android:
      'WLAN prüfen und mobile Daten ausschalten. Hat die Kasse eine neue Adresse, neu koppeln.',
  },
  catalog: {
    missingTitle: 'Die Speisekarte wurde nicht geladen',
    outdatedTitle: 'Speisekarte veraltet',
    causes: {
      unreachable: 'Das Laden ist abgebrochen. Bitte näher zum WLAN-Router gehen.',
      invalid_response: 'Diese App kann sie nicht lesen. Bitte an der Kasse prüfen.',
      response_too_large: 'Sie ist zu groß für diese App. Bitte an der Kasse kürzen.',
      server_error: 'Die Kasse meldet einen Fehler. Bitte dort nachsehen.',
    },
  },
  malformedReceipt: {
    title: 'An der Kasse prüfen',
    message:
      'Diese App kann den Bon nicht lesen. Er ist noch offen: Bitte an der Kasse ändern oder kassieren.',
    tableMessage:
      'Diese App kann einen Bon dieses Tischs nicht lesen. Bitte an der Kasse ändern oder kassieren.',
  },
  otherRoom: 'Sonstige',
  unlistedTable: {
    title: 'Diesen Tisch gibt es nicht mehr',
    message: 'Die Kasse führt ihn nicht mehr, und es ist nichts offen.',
  },
};
