export function ShareScorecardScreen() {
  return null;
}
