import type { Translations } from '@/i18n/en/translations';

export const settings: Translations['settings'] = {
  title: 'Einstellungen',
  register: 'Gekoppelte Kasse',
  demoAddress: 'Läuft auf diesem Gerät, ohne Netz',
  pairAgain: 'Neu koppeln',
  device: 'Dieses Gerät',
  label: 'Gerätename',
  language: 'Sprache',
  languages: { system: 'System', en: 'English', de: 'Deutsch' },
  appearance: 'Darstellung',
  appearances: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  keepScreenOn: 'Bildschirm anlassen',
  about: 'Über die App',
  version: 'Version',
  versions: 'Oberfläche {{uiVersion}} · App\u00A0{{appVersion}}',
  rename: {
    title: 'Gerät umbenennen',
    subtitle: 'Das Team sieht diesen Namen.',
    save: 'Speichern',
    missing: 'Bitte einen Namen eingeben.',
    tooLong: 'Höchstens {{max}} Zeichen.',
  },
  disconnect: {
    action: 'Trennen',
    title: 'Dieses Gerät trennen?',
    message: 'Danach ist ein neuer Kopplungscode der Kasse nötig.',
    offlineMessage:
      'Ohne Verbindung erfährt die Kasse nichts davon. Bitte dieses Gerät auch an der Kasse entfernen.',
    demoMessage: 'Die Demo und ihre Bons werden gelöscht.',
    confirm: 'Jetzt trennen',
    deletionTitle: 'Das geht verloren',
  },
  unsentData: {
    items: '{{items}} nicht gesendet',
    unknown: 'Eine Buchung, die vielleicht angekommen ist',
    parts: '{{amount}} als Zahlung eingegeben',
    unprintedReceipt: 'Bon {{number}} nicht gedruckt',
    notices_one: '{{count}} ungelesene Warnung',
    notices_other: '{{count}} ungelesene Warnungen',
    notLoaded: 'Gespeicherte Daten, die sich nicht öffnen ließen',
    otherRegister: 'Nicht gesendete Artikel oder Zahlungen für eine andere Kasse',
  },
  storage: {
    startOver: 'Löschen und neu beginnen',
    read_failed: {
      title: 'Gespeicherte Daten sind noch nicht lesbar',
      message:
        'Nichts wird gelöscht, und die App versucht es weiter. Bleibt es dabei, bitte das Gerät neu starten.',
    },
    newer_format: {
      title: 'Diese Daten brauchen eine neuere Version',
      message:
        'Eine neuere Version der App hat sie gespeichert. Bitte diese Version laden oder die App aktualisieren. Nichts wird gelöscht.',
    },
  },
  update: {
    available: 'Neue Version – jetzt laden',
    shortNotice: 'Neue Version',
    notice: 'Neue Version verfügbar',
    load: 'Neue Version laden',
    withdrawn: 'Die Kasse bietet Version {{version}} nicht mehr an. Die aktuelle Version bleibt.',
    downloading: 'Version {{version}} wird geladen',
    waiting: 'Die Kasse bestätigt noch die letzte Buchung',
    failedTitle: 'Die neue Version wurde nicht geladen',
    rollbackTitle: 'Diese Version stürzt ab',
    rollbackMessage:
      'Die App beenden und neu öffnen, dann läuft wieder die ursprüngliche Version. Nichts wird gelöscht.',
    failures: {
      updates_disabled: 'Diese App kann keine Versionen von der Kasse laden.',
      runtime_mismatch: 'Sie braucht eine neuere App. Bitte zuerst die App selbst aktualisieren.',
      download_failed:
        'Der Download ist fehlgeschlagen oder die Signatur ist falsch. Die aktuelle Version bleibt.',
      reopen_required: 'Zum Abschließen die App beenden und neu öffnen.',
    },
  },
};
