import GeolocationService, {
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type {Position} from '../../../domain/position';
import {SECOND_MS, toIsoTime} from '../../../domain/time';
import type {Geolocation} from '../geolocation';

const ANDROID_WATCH_INTERVAL_MS = 20 * SECOND_MS;

/** Nobody can answer Android's location dialog on a phone in a pocket. */
const PROVIDER_OPTIONS = {
  enableHighAccuracy: true,
  showLocationDialog: false,
  forceRequestLocation: true,
};

function toPosition({coords, timestamp}: GeoPosition): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    recordedAt: toIsoTime(timestamp),
  };
}

function toError({code, message}: GeoError): Error {
  return new Error(`Location provider failed with code ${code}: ${message}`);
}

export const geolocation: Geolocation = {
  getCurrentPosition: timeoutMs =>
    new Promise((resolve, reject) => {
      GeolocationService.getCurrentPosition(
        position => resolve(toPosition(position)),
        error => reject(toError(error)),
        {
          ...PROVIDER_OPTIONS,
          // iOS withholds a single fix while it tries for the requested
          // accuracy. Indoors, a stricter one can outlast timeoutMs.
          accuracy: {ios: 'hundredMeters'},
          maximumAge: 0,
          timeout: timeoutMs,
        },
      );
    }),

  watchPosition(onPosition, onError) {
    const watchId = GeolocationService.watchPosition(
      position => onPosition(toPosition(position)),
      error => onError(toError(error)),
      {
        ...PROVIDER_OPTIONS,
        accuracy: {ios: 'nearestTenMeters'},
        distanceFilter: 0,
        interval: ANDROID_WATCH_INTERVAL_MS,
        showsBackgroundLocationIndicator: true,
      },
    );
    return () => GeolocationService.clearWatch(watchId);
  },
};
