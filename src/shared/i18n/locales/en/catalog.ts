export const catalog = {
  title: 'Choose a model',
  search: 'Search maker or model',
  filters: {
    all: 'All',
    scooter: 'Scooters',
    motorcycle: 'Motorcycles',
  },
  modelLabel: '{{name}}, {{figures}}, typical range {{range}}',
  footnote: 'Range and other figures are typical values. You can edit them after you pick a model.',
  noMatch: {
    title: 'No matching model',
    message: 'Check the spelling and the filter, or enter your vehicle’s figures yourself.',
    action: 'Enter figures',
  },
} as const;
