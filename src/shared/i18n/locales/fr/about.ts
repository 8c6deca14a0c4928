import type { Translation } from '../../translation';
import type { about as source } from '../en/about';

export const about: Translation<typeof source> = {
  estimates: {
    title: 'Comprendre les estimations',
    intro:
      'Arrivolt calcule l’énergie de chaque tronçon du trajet, puis la batterie restante à chaque étape.',
    factors: 'Ce qui compte',
    distance: {
      title: 'Distance',
      message:
        'Le calcul part de la consommation du véhicule multipliée par la distance. Les ferries ne consomment rien.',
    },
    hills: {
      title: 'Relief',
      message:
        'Plus la masse est élevée, plus la montée consomme. La descente n’en rend qu’une petite partie.',
    },
    cold: {
      title: 'Froid',
      message:
        'Sous {{temperature}}, la consommation augmente à chaque degré, jusqu’à {{increase}} de plus.',
    },
    wind: {
      title: 'Vent',
      message:
        'Le vent de face ajoute jusqu’à {{increase}}, le vent arrière retire jusqu’à {{decrease}}. Sans prévisions, froid et vent sont ignorés.',
    },
    speed: {
      title: 'Voies rapides',
      message:
        'Au-delà de {{baseSpeed}}, la consommation croît avec la vitesse, si votre véhicule a une valeur à {{highwaySpeed}}.',
    },
    charging: {
      title: 'Arrêts de recharge',
      message:
        'Un arrêt automatique recharge jusqu’à {{target}}. Sa durée dépend de votre puissance de charge.',
    },
    statusTitle: 'Ce que signifie le statut',
    status: {
      ok: 'Vous atteignez chaque étape avec au moins votre réserve.',
      belowReserve: 'Vous arrivez, mais sous votre réserve à une étape au moins.',
      unreachable: 'La batterie est vide avant l’une de vos étapes.',
    },
    accuracy: 'Précision',
    limits: {
      title: 'Les estimations sont indicatives',
      message:
        'Vitesse, température, vent, relief, conduite, chargement, trafic et état de la batterie influent sur la consommation réelle. Vérifiez l’autonomie, l’accès aux routes et les bornes avant de partir.',
    },
    calibration: {
      title: 'Affinez-les',
      message:
        'Après un trajet, notez votre charge à l’arrivée. Arrivolt proposera une consommation adaptée à votre conduite.',
    },
  },
  sources: {
    title: 'Sources des données',
    intro:
      'Arrivolt utilise des données ouvertes, parfois incomplètes ou anciennes. La signalisation prime toujours.',
    routeData: 'Sur votre itinéraire',
    roads: {
      title: 'Routes, lieux et bornes',
      message: '© les contributeurs d’OpenStreetMap, sous licence Open Database (ODbL).',
    },
    weather: {
      title: 'Météo',
      message: 'Données météo d’Open-Meteo.com, sous licence CC BY 4.0, en moyenne par tronçon.',
    },
    elevation: {
      title: 'Altitude',
      message: 'Modèles de terrain ouverts, lissés le long de la route.',
    },
    map: {
      title: 'Carte',
      message: 'Google Maps affiche la carte, mais ne fournit ni la recherche ni les itinéraires.',
    },
    appData: 'Dans l’app',
    catalog: {
      title: 'Catalogue de véhicules',
      message:
        'Valeurs types, pour la plupart tirées de chiffres publiés. Elles n’ont pas été vérifiées sur les fiches des constructeurs : comparez-les à votre véhicule.',
    },
    translations: {
      title: 'Traductions',
      message: 'Les traductions sont automatiques et peuvent contenir des erreurs.',
    },
    linkFailed: 'Impossible d’ouvrir le lien',
  },
};
