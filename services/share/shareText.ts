import { Share } from 'react-native';

/** 'offered' says nothing of whether the user went on to send it. */
export type ShareOutcome = 'offered' | 'copied';

export async function shareText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'offered';
}
