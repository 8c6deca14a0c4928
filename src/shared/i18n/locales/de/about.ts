import type { Translation } from '../../translation';
import type { about as source } from '../en/about';

export const about: Translation<typeof source> = {
  estimates: {
    title: 'So wird geschätzt',
    intro:
      'Arrivolt berechnet die Energie für jeden Abschnitt deiner Tour und daraus den Akkustand an jedem Stopp.',
    factors: 'Was einfließt',
    distance: {
      title: 'Strecke',
      message:
        'Grundlage ist der Verbrauch deines Fahrzeugs mal die Strecke. Fähren kosten keinen Akku.',
    },
    hills: {
      title: 'Steigungen',
      message:
        'Je mehr Gewicht, desto mehr kostet ein Anstieg. Bergab kommt nur ein kleiner Teil zurück.',
    },
    cold: {
      title: 'Kälte',
      message: 'Unter {{temperature}} steigt der Verbrauch mit jedem Grad, um bis zu {{increase}}.',
    },
    wind: {
      title: 'Wind',
      message:
        'Gegenwind kostet bis zu {{increase}} mehr, Rückenwind spart bis zu {{decrease}}. Ohne Vorhersage zählen Kälte und Wind nicht.',
    },
    speed: {
      title: 'Schnellstraßen',
      message:
        'Über {{baseSpeed}} steigt der Verbrauch mit dem Tempo, wenn dein Fahrzeug einen Wert für {{highwaySpeed}} hat.',
    },
    charging: {
      title: 'Ladestopps',
      message:
        'Ein automatischer Stopp lädt auf {{target}}. Die Dauer ergibt sich aus deiner Ladeleistung.',
    },
    statusTitle: 'Was der Status bedeutet',
    status: {
      ok: 'Du erreichst jeden Stopp mindestens mit deiner Reserve.',
      belowReserve: 'Du kommst an, liegst aber an mindestens einem Stopp unter der Reserve.',
      unreachable: 'Der Akku ist vor einem deiner Stopps leer.',
    },
    accuracy: 'Genauigkeit',
    limits: {
      title: 'Schätzungen sind Richtwerte',
      message:
        'Tempo, Temperatur, Wind, Höhenprofil, Fahrstil, Beladung, Verkehr und Akkuzustand beeinflussen den echten Verbrauch. Prüfe vor der Abfahrt Reichweite, Zufahrt und Lademöglichkeiten.',
    },
    calibration: {
      title: 'Mach sie genauer',
      message:
        'Trage nach der Fahrt deinen echten Akkustand ein. Arrivolt schlägt dann einen Verbrauch vor, der zu deinem Fahrstil passt.',
    },
  },
  sources: {
    title: 'Datenquellen',
    intro:
      'Arrivolt plant mit offenen Daten. Sie können lückenhaft oder veraltet sein, Schilder gehen also immer vor.',
    routeData: 'Entlang deiner Route',
    roads: {
      title: 'Straßen, Orte und Ladestationen',
      message: '© OpenStreetMap-Mitwirkende, unter der Open Database License (ODbL).',
    },
    weather: {
      title: 'Wetter',
      message: 'Wetterdaten von Open-Meteo.com, unter CC BY 4.0, je Abschnitt gemittelt.',
    },
    elevation: {
      title: 'Höhen',
      message: 'Offene Geländemodelle, entlang der Straße geglättet.',
    },
    map: {
      title: 'Karte',
      message: 'Google Maps zeichnet die Karte. Suche und Routen stammen nicht von dort.',
    },
    appData: 'In der App',
    catalog: {
      title: 'Fahrzeugkatalog',
      message:
        'Typische Werte, meist aus veröffentlichten Angaben abgeleitet. Sie sind nicht mit Datenblättern der Hersteller abgeglichen, vergleiche sie also mit deinem Fahrzeug.',
    },
    translations: {
      title: 'Übersetzungen',
      message: 'Die Übersetzungen sind maschinell erstellt und können Fehler enthalten.',
    },
    linkFailed: 'Link ließ sich nicht öffnen',
  },
};
