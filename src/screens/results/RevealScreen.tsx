export function RevealScreen() {
  return null;
}
