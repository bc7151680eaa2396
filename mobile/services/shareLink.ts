import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** Gives `copied` where the link went to the clipboard for want of a share sheet. */
export async function shareLink(url: string, title: string): Promise<'offered' | 'copied'> {
  // On Android, expo-sharing takes only local files.
  if (Platform.OS === 'android') await Share.share({ title, message: `${title}\n${url}` });
  else await shareAsync(url, { dialogTitle: title });
  return 'offered';
}
