export function buildResultUrl(origin: string, token: string): string {
  return `${origin}/results/${token}`;
}
