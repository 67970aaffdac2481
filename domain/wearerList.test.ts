import {countWearers, filterWearers, sortWearers} from './wearerList';

const createWearer = (displayName, status = 'ok', vest = {armed: true}) => ({
  displayName,
  status,
  vest,
});
const listNames = wearers => wearers.map(wearer => wearer.displayName);

const wearers = [
  createWearer('Zoe'),
  createWearer('Émile'),
  createWearer('Unarmed', 'ok', {armed: false}),
  createWearer('Offline', 'offline'),
  createWearer('Unpaired', 'ok', null),
  createWearer('Faulty', 'vest_fault'),
  createWearer('Fallen', 'alert'),
];

describe('the wearer list', () => {
  it('sorts by urgency, then by name', () => {
    expect(listNames(sortWearers(wearers, 'fr'))).toEqual([
      'Fallen',
      'Faulty',
      'Offline',
      'Unarmed',
      'Unpaired',
      'Émile',
      'Zoe',
    ]);
  });

  it('does not count an unarmed or missing vest as OK', () => {
    expect(countWearers(wearers)).toEqual({
      alertCount: 1,
      warningCount: 4,
      okCount: 2,
    });
  });

  it('keeps alerts when filtered to wearers who need attention', () => {
    expect(
      listNames(filterWearers(wearers, {query: '', isAttentionOnly: true})),
    ).toEqual(['Unarmed', 'Offline', 'Unpaired', 'Faulty', 'Fallen']);
  });

  it.each([
    ['tomas', 'Tomás Ferreira'],
    ['HÉLÈNE', 'Helene Roux'],
    ['lukasz', 'Łukasz Nowak'],
    ['strauss', 'Eva Strauß'],
    ['soren', 'Søren Holm'],
    ["o'brien", 'Pat O’Brien'],
    [' roux  jean-luc ', 'Jean Luc Roux'],
    ['ΚΩΣ', 'Κώστας'],
    ['(', 'Ann (room 4)'],
  ])('matches the query %j to %s alone', (query, displayName) => {
    const candidates = [...wearers, createWearer(displayName)];
    expect(
      listNames(filterWearers(candidates, {query, isAttentionOnly: false})),
    ).toEqual([displayName]);
  });
});
