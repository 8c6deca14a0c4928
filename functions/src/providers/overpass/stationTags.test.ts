import { getConnectors, getStationLabel, isUsableStation } from './stationTags';

describe('isUsableStation', () => {
  it.each([
    ['is private', { access: 'private' }],
    ['has no access', { access: 'no' }],
    ['needs a permit', { access: 'permit' }],
    ['is disused', { disused: 'yes' }],
    ['never opens', { opening_hours: 'off' }],
    ['excludes motorcycles', { motorcycle: 'no' }],
    ['excludes scooters', { scooter: 'no' }],
    ['serves only bicycles', { bicycle: 'yes', 'socket:schuko': '4' }],
    ['serves bicycles and no cars', { bicycle: 'designated', motorcar: 'no' }],
    ['has only CHAdeMO', { 'socket:chademo': '1' }],
    ['has only Tesla plugs', { 'socket:tesla_supercharger': '8', 'socket:tesla_destination': '2' }],
    ['is a Tesla site without socket tags', { operator: 'Tesla, Inc.' }],
  ])('rejects a station that %s', (_, tags) => {
    expect(isUsableStation(tags)).toBe(false);
  });

  it.each([
    ['has no other tag', {}],
    ['is for customers', { access: 'customers' }],
    ['serves bicycles and cars', { bicycle: 'yes', car: 'yes' }],
    ['serves scooters but not motorcycles', { scooter: 'yes', motorcycle: 'no' }],
    ['has Type 2 beside a Tesla plug', { brand: 'Tesla', 'socket:type2': '1' }],
    ['has only a socket count', { socket: '2' }],
    ['is in a street named after Tesla', { name: 'Via Nikola Tesla' }],
  ])('accepts a station that %s', (_, tags) => {
    expect(isUsableStation(tags)).toBe(true);
  });
});

describe('getConnectors', () => {
  it.each([
    [{ 'socket:typee': '1', 'socket:schuko': 'yes' }, ['household']],
    [{ 'socket:type2_cable': '2', 'socket:type1': '1' }, ['type1', 'type2']],
    [{ 'socket:type3a': '1', 'socket:type3c': '1' }, ['type3a']],
    [{ 'socket:type2_combo': '50kw', 'socket:chademo': '1' }, ['ccs']],
    [{ 'socket:type2_combo:output': '150 kW' }, ['ccs']],
    [{ 'socket:type2': '2', 'socket:schuko': 'no', 'socket:type1': '0' }, ['type2']],
    [{}, []],
  ])('maps %j to %j', (tags, expected) => {
    expect(getConnectors(tags)).toEqual(expected);
  });
});

describe('getStationLabel', () => {
  it.each([
    [{ name: 'Porto', operator: 'Enel X' }, 'Porto'],
    [{ operator: 'Enel X', brand: 'JuicePole' }, 'Enel X'],
    [{ network: 'Mobi.E' }, 'Mobi.E'],
    [{}, ''],
  ])('labels %j as "%s"', (tags, expected) => {
    expect(getStationLabel(tags)).toBe(expected);
  });
});
