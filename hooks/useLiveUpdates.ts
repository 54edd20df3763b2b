export function useLiveUpdates(): void {
  // Placeholder.
}
