import type { Translations } from '@/i18n/en/translations';

export const connect: Translations['connect'] = {
  appName: 'Tableside',
  title: 'Mit der Kasse koppeln',
  message: 'Den QR-Code an der Kasse scannen.\nDas Gerät muss im selben WLAN sein.',
  manual: 'Manuell',
  tryDemo: 'Demo testen',
  manualTitle: 'Manuell koppeln',
  host: 'Adresse',
  port: 'Port',
  code: 'Kopplungscode',
  help: {
    code: {
      title: 'An der Kasse ablesen',
      text: 'Adresse, Port und Code stehen im Mobil-Plugin beim QR-Code.',
    },
    network: {
      title: 'Dasselbe WLAN nutzen',
      text: 'Aus dem Gäste-WLAN ist die Kasse meist nicht erreichbar.',
    },
    demo: { title: 'Noch keine Kasse?', text: 'DEMO als Adresse eingeben.' },
  },
  submit: 'Koppeln',
  pairing: 'Wird gekoppelt …',
  revoked: {
    title: 'Dieses Gerät wurde an der Kasse entfernt',
    message: 'Bitte neu koppeln. Nicht gesendete Artikel bleiben erhalten.',
  },
  credentials_missing: {
    title: 'Dieses Gerät muss neu gekoppelt werden',
    message: 'Sein Zugang zur Kasse fehlt. Nicht gesendete Artikel bleiben erhalten.',
  },
  switchRegister: {
    title: 'Zu einer anderen Kasse wechseln?',
    message:
      'Auf diesem Gerät liegen noch Daten für {{name}}. Nach erneutem Koppeln mit dieser Kasse sind sie wieder da. „Trennen“ löscht sie.',
    listTitle: 'Noch nicht an der Kasse',
    confirm: 'Trotzdem wechseln',
  },
  fieldErrors: {
    host_missing: 'Die Adresse eingeben, die die Kasse zeigt.',
    host_malformed: 'Vier Zahlen ohne führende Null eingeben, etwa 192.168.1.20.',
    host_not_allowed: 'Keine lokale Adresse. Sie muss mit 10, 172.16–31 oder 192.168 beginnen.',
    port_invalid: 'Der Port ist eine Zahl von 1 bis 65535.',
    code_missing: 'Den Code eingeben, den die Kasse zeigt.',
    code_length_invalid: 'Der Code muss 16 Zeichen haben.',
    code_character_invalid: 'Der Code hat nur Ziffern und die Buchstaben A bis Z, ohne U.',
  },
  failures: {
    foreign_qr: {
      title: 'Das ist kein Kassen-Code',
      message: 'Die Kamera auf den Kopplungscode der Kasse richten.',
    },
    unreachable: {
      title: 'Die Kasse ist nicht erreichbar',
      message: 'Stimmt die Adresse, und ist dieses Gerät im selben WLAN?',
    },
    plugin_disabled: {
      title: 'Das Mobil-Plugin ist aus',
      message: 'An der Kasse einschalten und erneut versuchen.',
    },
    pairing_code_invalid: {
      title: 'Code falsch oder verbraucht',
      message: 'Jeder Code gilt nur einmal. Den aktuellen Code der Kasse verwenden.',
    },
    pairing_code_expired: {
      title: 'Der Code ist abgelaufen',
      message: 'An der Kasse einen neuen Code anzeigen und diesen verwenden.',
    },
    host_not_allowed: {
      title: 'Das ist keine lokale Adresse',
      message: 'Die App verbindet sich nur mit einer Kasse im eigenen Netz.',
    },
    local_network_denied: {
      title: 'Kein Zugriff aufs lokale Netz',
      message: 'In den Systemeinstellungen den Zugriff auf Geräte in der Nähe erlauben.',
    },
    protocol_unsupported: {
      title: 'Die App ist zu alt für die Kasse',
      message: 'Die App aktualisieren und erneut versuchen.',
    },
    storage_failed: {
      title: 'Dieses Gerät kann nicht speichern',
      message: 'Bitte Speicher freigeben und erneut versuchen.',
    },
    register_outdated: {
      title: 'Das Plugin der Kasse ist zu alt',
      message: 'Es kann nicht verschlüsseln. Bitte beim Hersteller das Update anfordern.',
    },
    server_error: {
      title: 'Die Kasse meldet einen Fehler',
      message: 'Dort nachsehen und erneut versuchen.',
    },
    invalid_response: {
      title: 'Keine Kasse unter dieser Adresse',
      message: 'Ein anderes Gerät hat geantwortet. Adresse und Port prüfen.',
    },
  },
  unreachableHelp: {
    ios: '„Lokales Netzwerk“ muss für diese App in den Systemeinstellungen an sein.',
    android: 'Hat das WLAN kein Internet, mobile Daten ausschalten.',
  },
};
