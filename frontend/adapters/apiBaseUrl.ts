import Constants from 'expo-constants';

export function readApiBaseUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || !apiUrl.startsWith('https://')) {
    throw new Error(
      `MOONWAKE_API_URL=${JSON.stringify(apiUrl)} must be an https:// URL at build time`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
