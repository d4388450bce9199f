export function usePushNotices(): void {}
