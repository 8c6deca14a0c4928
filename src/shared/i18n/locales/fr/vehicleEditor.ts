import type { Translation } from '../../translation';
import type { vehicleEditor as source } from '../en/vehicleEditor';

export const vehicleEditor: Translation<typeof source> = {
  newTitle: 'Nouveau véhicule',
  editTitle: 'Modifier le véhicule',
  type: 'Type de véhicule',
  model: {
    custom: 'Modèle personnalisé',
    customHint: 'Ou choisissez le vôtre dans le catalogue',
    catalogHint: 'Valeurs types. Adaptez-les à votre véhicule.',
    clear: 'Passer à un modèle personnalisé',
  },
  name: 'Nom',
  namePlaceholder: 'Par exemple, Mon scooter',
  capacity: 'Capacité utile',
  consumption: 'Consommation',
  mass: 'Masse totale',
  massHint: 'Véhicule, pilote et bagages',
  motorways: {
    title: 'Autorisé sur autoroute',
    tooSlow: 'Indisponible en dessous de {{speed}}',
    hint: 'Vérifiez les règles locales',
  },
  highwayConsumption: 'Consommation à {{speed}}',
  highwayConsumptionHint: 'Facultatif. Rend réalistes les estimations sur voie rapide.',
  charging: {
    title: 'Recharge',
    anyAcPlug: 'Toute prise AC',
    plugs: 'Prises utilisables, adaptateurs compris',
    lastPlug: 'Gardez au moins une prise',
    power: 'Puissance de charge',
    powerHint: 'Détermine la durée des arrêts. Voir l’étiquette de votre chargeur.',
  },
  errors: {
    nameMissing: 'Saisissez un nom',
    nameTooLong: 'Utilisez {{max}} caractères au maximum',
    notNumber: 'Saisissez un nombre en {{unit}}',
    outOfRange: 'Saisissez {{min}}–{{max}} {{unit}}',
  },
  saved: 'Véhicule enregistré',
};
