import type { Translations } from '@/i18n/en/translations';

export const service: Translations['service'] = {
  unknownCourse: 'Gang',
  fire: 'Gang abrufen',
  fireCourse: 'Gang abrufen: {{course}}',
  serve: 'Serviert',
  serveCourse: 'Serviert: {{course}}',
  restored: {
    title: 'Hat die Küche das schon?',
    message: 'Die Kasse hat Daten verloren und es vielleicht schon gedruckt.',
    keep: 'Ja, nicht erneut drucken',
    fire: 'Nein, Gang abrufen',
  },
};
