export function ScorecardsScreen() {
  return null;
}
