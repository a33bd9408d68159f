import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

export function NotFound() {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('title')} />}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
