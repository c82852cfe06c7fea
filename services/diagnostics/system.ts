import { Platform } from 'react-native';

export const systemName = (): string => `${Platform.OS} ${Platform.Version}`;
