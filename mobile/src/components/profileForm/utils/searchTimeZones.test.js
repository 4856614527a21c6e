import searchTimeZones from './searchTimeZones';

test.each([
  ['são paulo', 'America/Sao_Paulo'],
  ['Japan', 'Asia/Tokyo'],
])('"%s" finds %s', (query, expectedTimeZone) => {
  expect(searchTimeZones(query, 'ES')).toEqual([expectedTimeZone]);
});

test('the home country’s zone comes first without a query', () => {
  expect(searchTimeZones('', 'JP')[0]).toBe('Asia/Tokyo');
});
