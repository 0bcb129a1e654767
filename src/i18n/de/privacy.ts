import type { Translations } from '@/i18n/en/translations';

export const privacy: Translations['privacy'] = {
  title: 'Datenschutz',
  headline: 'Die Daten bleiben im Lokal',
  summary:
    'Die App spricht nur mit der Kasse. Es gibt kein Konto, keine Werbung und keine Nutzungsanalyse.',
  topics: {
    sent: {
      title: 'Geht an die Kasse',
      text: 'Bestellungen, Bonnamen, Zahlungen, Gutscheincodes sowie Name, Sprache und Zufallskennung dieses Geräts. Alles geht verschlüsselt über das WLAN, nie ins Internet.',
    },
    stored: {
      title: 'Bleibt auf diesem Gerät',
      text: 'Kopplung, Einstellungen, Speisekarte, offene Bons, häufige Artikel, die letzten Sonderwünsche, Schichten und alles, was die Kasse noch nicht gebucht hat. Nichts davon kommt in ein Backup.',
    },
    retention: {
      title: 'Wie lange',
      text: 'Nicht Gebuchtes bleibt, bis es gesendet oder verworfen wird. Eine Schicht bleibt, bis {{shiftCount}} spätere beendet sind; sie enthält Bonnamen, aber keine Gutscheincodes. Häufige Artikel und Sonderwünsche bleiben bis zum Trennen.',
    },
    camera: {
      title: 'Kamera',
      text: 'Sie liest nur Kopplungs- und Gutscheincodes. Kein Bild wird gespeichert oder gesendet.',
    },
    guests: {
      title: 'Gäste und Karten',
      text: 'Die App sieht nie Kartendaten. Die Kasse speichert Sonderwünsche und Bonnamen, deshalb bitte über Gäste nur das Nötigste eintragen.',
    },
    deletion: {
      title: 'Daten löschen',
      text: '„Trennen“ löscht all das vom Gerät, bis auf die Einstellungen und die Kassenadresse, von der eine neue Version geladen wurde. Was die Kasse speichert, weiß die Leitung des Lokals.',
    },
  },
};
