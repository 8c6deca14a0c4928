export const about = {
  estimates: {
    title: 'How estimates work',
    intro:
      'Arrivolt works out the energy for each leg of your trip, and from that the battery left at each stop.',
    factors: 'What counts',
    distance: {
      title: 'Distance',
      message:
        'Your vehicle’s consumption times the distance is the starting point. Ferries use no battery.',
    },
    hills: {
      title: 'Hills',
      message:
        'A heavier vehicle or load uses more on a climb. A descent gives only a small part back.',
    },
    cold: {
      title: 'Cold',
      message: 'Below {{temperature}}, consumption rises with each degree, by up to {{increase}}.',
    },
    wind: {
      title: 'Wind',
      message:
        'A headwind adds up to {{increase}} and a tailwind saves up to {{decrease}}. Without a forecast, cold and wind are left out.',
    },
    speed: {
      title: 'Fast roads',
      message:
        'Above {{baseSpeed}}, consumption rises with speed, if your vehicle has a figure for {{highwaySpeed}}.',
    },
    charging: {
      title: 'Charging stops',
      message:
        'An automatic stop charges to {{target}}. Its length follows from your charger’s power.',
    },
    statusTitle: 'What the status means',
    status: {
      ok: 'You reach every stop with at least your reserve.',
      belowReserve: 'You arrive, but with less than your reserve at one stop or more.',
      unreachable: 'The battery runs out before one of your stops.',
    },
    accuracy: 'Accuracy',
    limits: {
      title: 'Estimates are indicative',
      message:
        'Speed, temperature, wind, elevation, riding style, load, traffic and battery condition affect real consumption. Check range, road access and charging options before leaving.',
    },
    calibration: {
      title: 'Make them yours',
      message:
        'After a ride, log the charge you arrived with. Arrivolt then suggests a consumption that fits how you ride.',
    },
  },
  sources: {
    title: 'Data sources',
    intro:
      'Arrivolt plans with open data. It can be incomplete or out of date, so road signs always come first.',
    routeData: 'Along your route',
    roads: {
      title: 'Roads, places and chargers',
      message: '© OpenStreetMap contributors, under the Open Database License (ODbL).',
    },
    weather: {
      title: 'Weather',
      message: 'Weather data by Open-Meteo.com, under CC BY 4.0, averaged along each leg.',
    },
    elevation: {
      title: 'Elevation',
      message: 'Open terrain models, smoothed along the road.',
    },
    map: {
      title: 'Map',
      message: 'Google Maps draws the map. Search and routes don’t come from it.',
    },
    appData: 'In the app',
    catalog: {
      title: 'Vehicle catalog',
      message:
        'Typical values, most of them derived from published figures. They weren’t checked against makers’ data sheets, so compare them with your vehicle.',
    },
    translations: {
      title: 'Translations',
      message: 'The translations are machine-made and may contain mistakes.',
    },
    linkFailed: 'Couldn’t open the link',
  },
} as const;
