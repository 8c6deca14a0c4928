import type { Translation } from '../../translation';
import type { placeSearch as source } from '../en/placeSearch';

export const placeSearch: Translation<typeof source> = {
  placeholder: {
    origin: 'D’où partez-vous ?',
    stop: 'Où allez-vous ?',
  },
  searching: 'Recherche en cours',
  locating: 'Localisation…',
  chooseOnMap: 'Choisir sur la carte',
  attribution: '© Contributeurs d’OpenStreetMap',
  lookingUpName: 'Recherche du nom…',
  unnamedPoint: 'Aucun nom trouvé',
  firstUse: {
    title: 'Trouver un lieu',
    message: 'Saisissez une ville, une adresse ou un commerce, ou collez des coordonnées.',
  },
  offline: {
    title: 'La recherche nécessite une connexion',
    message: 'Vous pouvez toujours utiliser votre position ou un point sur la carte.',
  },
  recent: {
    title: 'Lieux récents',
    clear: 'Effacer les lieux récents',
    confirm: 'Tout effacer',
    confirmTitle: 'Effacer les lieux récents ?',
    confirmMessage: 'Vos trajets conservent leurs étapes.',
  },
  noMatch: {
    title: 'Aucun lieu trouvé',
    message: 'Vérifiez l’orthographe, ajoutez la ville ou choisissez le lieu sur la carte.',
  },
  error: {
    title: 'Recherche impossible',
    message: 'Le service de recherche n’a pas répondu. Vérifiez votre connexion.',
  },
  outOfRange: {
    title: 'Ces coordonnées n’existent pas',
    message: 'D’abord la latitude, de −90 à 90, puis la longitude, de −180 à 180.',
  },
  picker: {
    hint: 'Déplacez la carte sous le repère',
    confirm: 'Choisir ce lieu',
    emptyTitle: 'Aucun lieu choisi',
    emptyMessage: 'Faites glisser la carte et zoomez.',
  },
};
