export function ShareGroupScreen() {
  return null;
}
