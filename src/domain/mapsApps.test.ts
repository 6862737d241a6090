import { ANDROID_MAPS_APPS, IOS_MAPS_APPS } from './mapsApps';

const ADDRESS = {
  addressLines: ['Café & Bar #2'],
  postcode: 'BS1 6QA',
  lat: null,
  lng: null,
};
const ENCODED_ADDRESS = 'Caf%C3%A9%20%26%20Bar%20%232%2C%20BS1%206QA';

it('passes the encoded address of a site without coordinates', () => {
  expect(IOS_MAPS_APPS.map(app => app.createUrl(ADDRESS))).toEqual([
    `maps://?daddr=${ENCODED_ADDRESS}&dirflg=d`,
    `comgooglemaps://?daddr=${ENCODED_ADDRESS}&directionsmode=driving`,
    `waze://?q=${ENCODED_ADDRESS}&navigate=yes`,
  ]);
});

it('passes coordinates, including a longitude of 0', () => {
  const destination = { ...ADDRESS, lat: 51.4779, lng: 0 };

  expect(ANDROID_MAPS_APPS.map(app => app.createUrl(destination))).toEqual([
    'google.navigation:q=51.4779,0',
    'waze://?ll=51.4779,0&navigate=yes',
    'geo:0,0?q=51.4779,0',
  ]);
});
