import type { Translations } from '@/i18n/en/translations';

export const connection: Translations['connection'] = {
  status: { live: 'Live', reconnecting: 'Verbindet', offline: 'Offline', demo: 'Demo' },
  statusLabel: 'Verbindung: {{status}}',
  offlineTitle: 'Keine Verbindung zur Kasse',
  catalogErrorTitle: 'Die Karte wurde nicht geladen',
  lastUpdate: 'Stand {{time}}.',
  draftsKept: 'Eingaben bleiben erhalten.',
  tryNow: 'Jetzt versuchen',
  errors: {
    invalid_response: 'Die Antwort der Kasse ist für diese App nicht lesbar.',
    response_too_large: 'Die Kasse sendet mehr Daten, als diese App annimmt.',
    server_error: 'Die Kasse meldet einen Fehler. Bitte dort nachsehen.',
    plugin_disabled: 'Das Mobil-Plugin ist aus. Bitte an der Kasse einschalten.',
    too_many_attempts: 'Die Kasse bittet um eine Minute Geduld.',
    wrong_register: 'Diese Adresse hat jetzt eine andere Kasse. In den Einstellungen neu koppeln.',
    protocol_unsupported: 'Die Kasse braucht eine neuere Version dieser App.',
  },
};
