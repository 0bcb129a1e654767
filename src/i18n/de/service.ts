import type { Translations } from '@/i18n/en/translations';

export const service: Translations['service'] = {
  drinks: 'Getränke',
  other: 'Sonstiges',
  statuses: {
    held: 'auf Abruf',
    fired: '{{age}} abgerufen',
    ready: '{{age}} fertig',
    served: '{{age}} serviert',
  },
  readyCourses: '{{count}} Gänge fertig',
  seat: 'Platz {{number}}',
  discounted: '{{name}} · statt je {{amount}}',
  unknownCourse: 'Gang',
  fire: 'Gang abrufen',
  fireCourse: 'Gang abrufen: {{course}}',
  serve: 'Serviert',
  serveCourse: 'Serviert: {{course}}',
  hold: 'Auf Abruf',
  holdCourse: '{{course}} auf Abruf',
  willBeHeld: '{{course}} · auf Abruf',
  held: {
    title: 'Noch auf Abruf. Kassieren schickt das in die Küche.',
    void: 'Storno',
    voidTitle: 'Artikel auf Abruf stornieren?',
    voidMessage: 'Die Artikel kommen vom Bon, und die Küche erhält keinen Ausdruck.',
    chooseReason: 'Die Artikel kommen vom Bon. Bitte den Grund wählen.',
  },
  restored: {
    title: 'Hat die Küche das schon?',
    message: 'Die Kasse hat Daten verloren und den Gang vielleicht schon gedruckt.',
    keep: 'Ja, nicht erneut drucken',
    fire: 'Nein, Gang abrufen',
  },
};
