export function useNotificationSync(): void {
  // Placeholder.
}
