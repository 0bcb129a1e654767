import type { Translations } from '@/i18n/en/translations';

export const privacy: Translations['privacy'] = {
  title: 'Datenschutz',
  headline: 'Die Daten bleiben im Lokal',
  summary:
    'Die App spricht nur mit der Kasse. Es gibt kein Konto, keine Werbung und keine Nutzungsanalyse.',
  topics: {
    sent: {
      title: 'Geht an die Kasse',
      text: 'Bestellungen, Zahlungen, Gutscheincodes sowie Name, Sprache und Zufallskennung dieses Geräts. Sie gehen verschlüsselt über das WLAN, nie ins Internet.',
    },
    stored: {
      title: 'Bleibt auf diesem Gerät',
      text: 'Kopplung, Einstellungen, Speisekarte, offene Bons, häufige Artikel und Wünsche, die Zahlungen dieser und der letzten 14 Schichten (mit Bonnamen, ohne Gutscheincodes) und alles, was die Kasse noch nicht gebucht hat. Nichts davon kommt in ein Backup.',
    },
    camera: {
      title: 'Kamera',
      text: 'Sie liest nur Kopplungs- und Gutscheincodes. Kein Bild wird gespeichert oder gesendet.',
    },
    guests: {
      title: 'Gäste und Karten',
      text: 'Die App sieht nie Kartendaten. Die Kasse speichert Sonderwünsche, deshalb dort bitte keine Namen von Gästen eintragen.',
    },
    deletion: {
      title: 'Daten löschen',
      text: '„Trennen“ löscht die Kopplung, die Schichten und alle Daten der Kasse von diesem Gerät. Was die Kasse speichert, weiß die Leitung des Lokals.',
    },
  },
};
