import { useNavigation } from '@react-navigation/native';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useGoBack } from '../../components/useGoBack';
import { useServices, useSession } from '../../context/hooks';
import { useRejection, useShop, useStanding } from '../../context/purchases/hooks';
import { MoveButton } from './MoveButton';
import { usePhase } from './usePhase';
import { RemarkNotice } from './RemarkNotice';
import { useTill } from './useTill';

function BuyButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('store');
  const { offer, busy } = useShop();
  const label = offer.status === 'ready' ? t('buyFor', { price: offer.price }) : t('buy');
  return (
    <Button
      label={busy === 'buying' ? t('buying') : label}
      // Apple never says that a request for approval was turned down, so Buy stays within reach.
      variant={useStanding() === 'pending' ? 'secondary' : 'primary'}
      busy={busy === 'buying'}
      disabled={offer.status !== 'ready' || busy === 'restoring'}
      onPress={onPress}
    />
  );
}

function CheckAgainButton() {
  const { t } = useTranslation('store');
  const { shop } = useServices().purchases;
  const [isChecking, startChecking] = useTransition();
  return (
    <Button
      label={t('checkAgain')}
      variant="secondary"
      busy={isChecking}
      onPress={() => startChecking(shop.catchUp)}
    />
  );
}

function MainButton({ onBuy }: { onBuy: () => void }) {
  const { t } = useTranslation(['store', 'common']);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isSignedIn = useSession(session => session.token !== null);
  const signIn = <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />;

  switch (usePhase()) {
    case 'account':
      return <Button label={t('done', { ns: 'common' })} variant="secondary" onPress={goBack} />;
    case 'signedOut':
      return signIn;
    case 'noStore':
      return isSignedIn ? <CheckAgainButton /> : signIn;
    case 'elsewhere':
      return <MoveButton />;
    case 'confirming':
    case 'linking':
      return <CheckAgainButton />;
    default:
      return <BuyButton onPress={onBuy} />;
  }
}

export function StoreActions() {
  const { t } = useTranslation('store');
  const { offer, busy } = useShop();
  const standing = useStanding();
  const rejection = useRejection();
  const till = useTill();
  const remark = till.remark ?? (standing === 'free' && !busy ? rejection : null);

  return (
    <>
      {/* The screen itself explains a purchase that another account has. */}
      {remark && remark !== 'restoredElsewhere' && <RemarkNotice remark={remark} />}
      <MainButton onBuy={till.buy} />
      {offer.status !== 'noStore' && standing !== 'account' && (
        <Button
          label={t('restore')}
          variant="quiet"
          compact
          busy={busy === 'restoring'}
          disabled={busy === 'buying'}
          onPress={till.restore}
        />
      )}
    </>
  );
}
