export function NewScorecardScreen() {
  return null;
}
