import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useCatalogue } from '../../context/catalogue/hooks';
import { SignInAgainNotice } from '../account/SignInAgainNotice';
import { OpenGroupsSection } from '../groups/OpenGroupsSection';
import { EditionBanner } from './EditionBanner';
import { GuideLinks } from './GuideLinks';
import { RecentScorecards } from './RecentScorecards';
import { ScoreTogether } from './ScoreTogether';

export function HomeScreen() {
  const { t } = useTranslation(['home', 'navigation', 'account']);
  const navigation = useNavigation();
  const [currentEdition] = useCatalogue().contests;

  const actions = (
    <>
      <IconButton
        icon="ticket-confirmation-outline"
        label={t('store')}
        onPress={() => navigation.navigate('Store')}
      />
      <IconButton
        icon="cog-outline"
        label={t('account:settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen testID="home" header={<Header title={t('navigation:appName')} actions={actions} />}>
      <SignInAgainNotice />
      {currentEdition && <EditionBanner contest={currentEdition} />}
      <OpenGroupsSection />
      <ScoreTogether />
      <RecentScorecards />
      <GuideLinks />
    </Screen>
  );
}
