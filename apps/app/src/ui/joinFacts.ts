/** "Citizen · 12 min ago · 1.4 km", leaving out whatever is not known. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
