import type { Translation } from '../../translation';
import type { planner as source } from '../en/planner';

export const planner: Translation<typeof source> = {
  plan: 'Planifier',
  needsOrigin: 'Choisissez un départ pour planifier',
  needsStop: 'Ajoutez une étape pour planifier',
  emptyGarage: {
    title: 'Ajoutez un véhicule',
    message: 'Les estimations de batterie dépendent de votre véhicule.',
    openGarage: 'Ouvrir le garage',
  },
  vehicle: {
    change: 'Changer de véhicule : {{name}}',
    choose: 'Choisir un véhicule',
    figures: '{{capacity}} · environ {{range}}',
    deletedTitle: 'Le véhicule de ce trajet a été supprimé',
    deletedMessage: 'Choisissez-en un autre pour le planifier à nouveau.',
  },
  newTrip: {
    action: 'Nouveau trajet',
    title: 'Commencer un nouveau trajet ?',
    message: 'Les étapes et modifications non enregistrées seront effacées.',
    confirm: 'Commencer',
  },
  origin: {
    choose: 'Choisir le départ',
    label: 'Départ : {{place}}',
    locate: 'Partir de ma position',
    locating: 'Localisation en cours…',
  },
  stop: {
    label: 'Étape {{number}} : {{place}}',
    add: 'Ajouter une étape',
    addReturn: 'Aller-retour',
    remove: 'Retirer {{place}}',
    reorder: 'Déplacer {{place}}',
    moveUp: 'Monter',
    moveDown: 'Descendre',
    reordered: 'Ordre modifié. Planifiez à nouveau.',
    chargeTarget: 'Recharger à {{target}}',
  },
  chips: {
    startCharge: 'Charge au départ {{value}}',
    reserve: 'Réserve {{value}}',
    autoCharge: 'Recharges',
    noMotorways: 'Sans autoroute',
    allOptions: 'Options du trajet',
  },
  options: {
    alwaysAvoidsMotorways: 'Ce véhicule les évite toujours',
    autoCharge: 'Ajouter des arrêts de recharge',
    autoChargeHint: 'Avant de passer sous votre réserve',
    skippedChargers_one: '{{count}} borne exclue',
    skippedChargers_other: '{{count}} bornes exclues',
    resetChargers: 'Rétablir',
  },
  departure: {
    title: 'Départ',
    now: 'Maintenant',
    hint: 'Ou choisissez une heure : nous utiliserons la météo prévue.',
    dayAndTime: '{{day}}, {{time}}',
  },
  stopCharging: {
    title: 'Recharger à une étape',
    hint: 'Où pouvez-vous vous brancher ? Une prise au travail suffit.',
  },
  result: {
    title: 'Vers {{place}}',
    editedTrip: '{{name}} (modifié)',
    summary: '{{distance}} · planifié {{day}}',
    outdated: 'À actualiser',
    notPlanned: 'Planifiez pour voir la batterie à chaque étape',
    showEarlier: 'Résultats précédents',
  },
};
