import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { OnceFetched } from './OnceFetched';

/** Replaces the screen named `title` while its scorecard is not on the device. */
export function ScorecardNotFound({ title }: { title: string }) {
  const { t } = useTranslation('scorecards');
  const navigation = useNavigation();
  const openList = () => navigation.navigate('Tabs', { screen: 'Scorecards' }, { pop: true });

  return (
    <Screen header={<Header title={title} />}>
      <OnceFetched>
        <EmptyState
          icon="clipboard-remove-outline"
          title={t('editor.missingTitle')}
          message={t('editor.missingMessage')}
          action={{ label: t('list.title'), onPress: openList }}
        />
      </OnceFetched>
    </Screen>
  );
}
