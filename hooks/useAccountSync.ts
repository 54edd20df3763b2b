export function useAccountSync(): void {
  // Placeholder.
}
