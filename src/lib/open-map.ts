import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { showErrorToast } from './toast';

/** Searches for `placeName` in the phone's maps app. */
export function openMap(placeName: string): void {
  const scheme = Platform.OS === 'ios' ? 'maps' : 'geo';
  openURL(`${scheme}:0,0?q=${encodeURIComponent(placeName)}`).catch(showErrorToast);
}
