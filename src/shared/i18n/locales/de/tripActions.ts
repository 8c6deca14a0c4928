import type { Translation } from '../../translation';
import type { tripActions as source } from '../en/tripActions';

export const tripActions: Translation<typeof source> = {
  name: {
    label: 'Name der Tour',
    oneWay: '{{origin}} nach {{destination}}',
    roundTrip: '{{destination}} und zurück',
    required: 'Gib der Tour einen Namen',
    tooLong: 'Verwende höchstens {{max}} Zeichen',
  },
  save: {
    title: 'Tour speichern',
    message: 'Route und Akkuschätzung bleiben auch offline lesbar.',
    outdatedMessage:
      'Die Tour hat sich geändert. Plane sie neu, um die Schätzung offline zu haben.',
    update: '„{{name}}“ aktualisieren',
    asNew: 'Als neue Tour speichern',
    saved: 'Tour gespeichert',
    updated: 'Tour aktualisiert',
  },
  rename: {
    title: 'Tour umbenennen',
    renamed: 'Tour umbenannt',
  },
  delete: {
    action: 'Tour löschen',
    title: '„{{name}}“ löschen?',
    message: 'Die Tour und ihre gespeicherten Ergebnisse werden endgültig entfernt.',
    deleted: 'Tour gelöscht',
  },
  chargeTarget: {
    title: 'Laden: {{stop}}',
    message: 'Gibt es hier eine Steckdose? Stell ein, mit wie viel Ladung du weiterfährst.',
    target: 'Laden bis',
    remove: 'Hier nicht laden',
  },
};
