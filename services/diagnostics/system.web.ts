export const systemName = (): string => navigator.userAgent;
