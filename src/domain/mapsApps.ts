import { formatAddress } from './contactDetails';

export interface Destination {
  addressLines: string[];
  postcode: string;
  lat: number | null;
  lng: number | null;
}

export interface MapsApp {
  id: string;
  name: string;
  /** Returns a URL in the app's own scheme, which opens only if the app is installed. */
  createUrl: (destination: Destination) => string;
}

function encodeDestination({
  addressLines,
  postcode,
  lat,
  lng,
}: Destination): string {
  return lat === null
    ? encodeURIComponent(formatAddress(addressLines, postcode))
    : `${lat},${lng}`;
}

const WAZE: MapsApp = {
  id: 'waze',
  name: 'Waze',
  createUrl: destination =>
    `waze://?${destination.lat === null ? 'q' : 'll'}=${encodeDestination(destination)}&navigate=yes`,
};

export const IOS_MAPS_APPS: MapsApp[] = [
  {
    id: 'apple',
    name: 'Apple Maps',
    createUrl: destination =>
      `maps://?daddr=${encodeDestination(destination)}&dirflg=d`,
  },
  {
    id: 'google',
    name: 'Google Maps',
    createUrl: destination =>
      `comgooglemaps://?daddr=${encodeDestination(destination)}&directionsmode=driving`,
  },
  WAZE,
];

export const ANDROID_MAPS_APPS: MapsApp[] = [
  {
    id: 'google',
    name: 'Google Maps',
    createUrl: destination =>
      `google.navigation:q=${encodeDestination(destination)}`,
  },
  WAZE,
  {
    id: 'geo',
    name: 'Phone’s maps app',
    createUrl: destination => `geo:0,0?q=${encodeDestination(destination)}`,
  },
];
