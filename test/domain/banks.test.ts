import { getBankName, searchBanks } from '../../src/domain/debts/bank/banks';

test.each(['vietcombank', 'VCB', 'ngoai thuong'])('searchBanks(%s) finds Vietcombank', (query) => {
  expect(searchBanks(query).map(({ bin }) => bin)).toContain('970436');
});

test('getBankName returns the name of the row that was picked, for every bank', () => {
  expect(searchBanks('').filter(({ bin, shortName }) => getBankName(bin) !== shortName)).toEqual(
    [],
  );
});

test.each([
  ['LienVietPostBank', 'LPBank'],
  ['Ocean Bank', 'MBV'],
  ['DongA Bank', 'Vikki Bank'],
])('searchBanks finds the retired name %s under %s', (query, shortName) => {
  expect(searchBanks(query)).toMatchObject([{ shortName }]);
});
