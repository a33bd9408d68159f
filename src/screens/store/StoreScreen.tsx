import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGoBack } from '../../components/useGoBack';
import { useOnline, useServices, useSession } from '../../context/hooks';
import type { ScreenProps } from '../../types/navigation';
import { useOpenPage } from '../account/useOpenPage';
import { Benefits } from './Benefits';
import { Pass } from './Pass';
import { StoreActions } from './StoreActions';
import { usePhase } from './usePhase';

/** Whether the server, asked since the screen opened, says that the account is unlocked. */
function useFreshlyUnlocked() {
  const { shop } = useServices().purchases;
  const [hasCaughtUp, setHasCaughtUp] = useState(false);
  useEffect(() => void shop.catchUp().then(() => setHasCaughtUp(true)), [shop]);
  return useSession(session => Boolean(session.profile?.unlocked)) && hasCaughtUp;
}

function Explanation() {
  const { t } = useTranslation(['store', 'common']);
  const { shop } = useServices().purchases;
  const phase = usePhase();
  if (phase === 'loading' || phase === 'ready' || phase === 'account') return null;

  const retry = { label: t('retry', { ns: 'common' }), onPress: () => void shop.loadOffer() };
  const canRetry = phase === 'offline' || phase === 'unavailable';
  return <Notice message={t(`explain.${phase}`)} action={canRetry ? retry : undefined} />;
}

export function StoreScreen({ route }: ScreenProps<'Store'>) {
  const { t } = useTranslation('store');
  const { purchases, toasts } = useServices();
  const openPage = useOpenPage();
  const goBack = useGoBack();
  const isOnline = useOnline();
  const isFocused = useIsFocused();
  const isDone = useFreshlyUnlocked() && isFocused && route.params?.returnWhenUnlocked;

  useEffect(() => void purchases.shop.loadOffer(), [purchases, isOnline]);
  useEffect(() => {
    if (!isDone) return;
    toasts.show(t('unlockedToast'));
    goBack();
  }, [isDone, goBack, toasts, t]);

  return (
    <Screen testID="store" header={<Header title={t('title')} />} footer={<StoreActions />}>
      <Pass />
      <Explanation />
      <Benefits />
      <View>
        <Text variant="small" color="quiet" align="center">
          {t('alwaysFree')}
        </Text>
        <View style={styles.links}>
          {(['terms', 'privacy'] as const).map(page => (
            <Button
              key={page}
              label={t(page)}
              variant="quiet"
              compact
              onPress={() => openPage(page)}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
