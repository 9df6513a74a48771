import Constants from 'expo-constants';
import {Platform} from 'react-native';

const API_PORT = Number(process.env.EXPO_PUBLIC_API_PORT ?? 3000);

/** The dev server runs on the machine that serves the JavaScript bundle. */
export function getDevApiUrl(): string {
  if (Platform.OS === 'web') {
    // The end-to-end tests point one export at their own servers.
    return (
      localStorage.getItem('dev:apiUrl') ??
      `http://${location.hostname}:${API_PORT}`
    );
  }
  const {hostname} = new URL(
    `http://${Constants.expoConfig?.hostUri ?? 'localhost'}`,
  );
  return `http://${hostname}:${API_PORT}`;
}
