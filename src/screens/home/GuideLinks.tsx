import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';

export function GuideLinks() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <Section title={t('explore')}>
      <Panel rows>
        <ListRow
          icon="book-open-variant"
          title={t('browseContests')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Guide' })}
        />
        <ListRow
          icon="magnify"
          title={t('findSong')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
        />
      </Panel>
    </Section>
  );
}
