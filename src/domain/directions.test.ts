import { formatCoordinates, listDirectionsLinks } from './directions';

it('builds the URL of each app from the destination alone', () => {
  const links = listDirectionsLinks({ lat: 48.86, lon: 2.3265, name: 'Orsay' });
  expect(links.map(({ url }) => url)).toEqual([
    'https://maps.apple.com/?daddr=48.86,2.3265',
    'comgooglemaps://?daddr=48.86,2.3265',
    'https://www.google.com/maps/dir/?api=1&destination=48.86,2.3265',
    'waze://?ll=48.86,2.3265&navigate=yes',
    'citymapper://directions?endcoord=48.86,2.3265&endname=Orsay',
  ]);
});

it('keeps the name as text in the URL', () => {
  const links = listDirectionsLinks({ lat: 1, lon: 2, name: 'V&A #1' });
  expect(links.at(-1)?.url).toBe('citymapper://directions?endcoord=1,2&endname=V%26A%20%231');
});

it('writes zero and tiny coordinates without an exponent', () => {
  expect(formatCoordinates({ lat: 0, lon: 1e-7 })).toBe('0,0');
});
