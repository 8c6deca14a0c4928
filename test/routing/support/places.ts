export const PLACES = {
  // The heidelberg region
  bruchhausen: { lat: 49.361, lng: 8.6422 },
  dossenheim: { lat: 49.4492, lng: 8.6732 },
  edingen: { lat: 49.4459, lng: 8.612 },
  friedrichsfeld: { lat: 49.4394, lng: 8.575 },
  gaiberg: { lat: 49.3664, lng: 8.7497 },
  oftersheim: { lat: 49.3696, lng: 8.583 },
  peterstal: { lat: 49.4449, lng: 8.7546 },
  schwetzingen: { lat: 49.3847, lng: 8.583 },

  // The andorra region
  canillo: { lat: 42.5668, lng: 1.5978 },
  elSerrat: { lat: 42.6196, lng: 1.5389 },
  encamp: { lat: 42.536, lng: 1.5836 },
  laMassana: { lat: 42.5442, lng: 1.5164 },
  ordino: { lat: 42.5562, lng: 1.5335 },
  pasDeLaCasa: { lat: 42.5447, lng: 1.7335 },
  santJulia: { lat: 42.4669, lng: 1.4923 },
};
