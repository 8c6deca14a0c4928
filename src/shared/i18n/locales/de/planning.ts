import type { Translation } from '../../translation';
import type { planning as source } from '../en/planning';

export const planning: Translation<typeof source> = {
  startCharge: 'Startladung',
  reserve: 'Reserve',
  avoidMotorways: 'Autobahnen meiden',
  currentLocation: 'Aktueller Standort',
  waypointError: {
    repeatedWaypoint: 'Derselbe Ort kann nicht zweimal hintereinander stehen.',
    tooManyStops: 'Eine Tour kann bis zu 10 Stopps haben.',
  },
  location: {
    openSettings: 'Einstellungen',
    denied: {
      title: 'Standortzugriff ist aus',
      message: 'Suche den Ort oder erlaube den Zugriff in den Einstellungen deines Handys.',
    },
    unavailable: {
      title: 'Standort nicht gefunden',
      message: 'Prüfe, ob die Ortung eingeschaltet ist, oder suche den Ort.',
    },
  },
  error: {
    title: 'Routenplanung fehlgeschlagen',
    timeout: 'Der Routendienst hat zu lange nicht geantwortet.',
    networkError: 'Der Routendienst ist nicht erreichbar. Prüfe deine Verbindung.',
    rateLimited: 'Zu viele Anfragen in kurzer Zeit. Warte eine Minute und versuche es erneut.',
    serviceError: 'Der Routendienst hat ein Problem. Versuche es gleich noch einmal.',
    noRoute: 'Von {{from}} nach {{to}} führt keine Straße, die dein Fahrzeug nutzen darf.',
    routeTooLong:
      'Zwischen {{from}} und {{to}} wird die Tour zu lang. Teile sie in kürzere Abschnitte.',
    noRoadNearby:
      '{{place}} liegt zu weit von einer Straße entfernt. Wähle einen Ort näher an einer Straße.',
  },
};
