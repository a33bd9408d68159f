import { useSession } from '../../context/hooks';
import { useShop, useStanding } from '../../context/purchases/hooks';

/** The one state that the Store screen is in. */
export function usePhase() {
  const standing = useStanding();
  const { offer } = useShop();
  const isSignedIn = useSession(session => session.token !== null);

  if (standing === 'free') return offer.status;
  if (standing !== 'phone' && standing !== 'elsewhere') return standing;
  if (!isSignedIn) return 'signedOut';
  return standing === 'phone' ? 'linking' : standing;
}
