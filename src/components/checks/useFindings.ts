export function useFindings(): { rule: string; message: string }[] {
  return [];
}
