import { useSession } from '../hooks';

export function useUnlocked(): boolean {
  return useSession(session => session.profile?.unlocked ?? false);
}
