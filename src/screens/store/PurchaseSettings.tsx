import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';

export function PurchaseSettings() {
  const { t } = useTranslation('store');
  const navigation = useNavigation();
  return (
    <Section title={t('settings.title')}>
      <Panel rows>
        <ListRow
          title={t('product')}
          icon="star-four-points"
          onPress={() => navigation.navigate('Store')}
        />
      </Panel>
    </Section>
  );
}
