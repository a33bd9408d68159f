import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nationStatistics } from '../../../../domain/guide/nationStatistics';
import { Flag } from '../../../components/Flag';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useCatalogue, useLabels } from '../../../context/catalogue/hooks';
import { useLinks } from './useLinks';

export const NationRow = memo(function NationRow({ code }: { code: string }) {
  const { t } = useTranslation('guide');
  const labels = useLabels();
  const links = useLinks();
  const { participations, wins } = nationStatistics(useCatalogue(), code);

  return (
    <ListRow
      ruled
      leading={<Flag code={code} width={42} />}
      title={labels.nation(code)}
      subtitle={t('nation.participationCount', { count: participations })}
      trailing={
        wins > 0 && (
          <View role="img" aria-label={t('nation.winCount', { count: wins })} style={styles.wins}>
            <Text variant="figure" color="mine">
              {wins}
            </Text>
            <Icon name="trophy" size={18} color="mine" />
          </View>
        )
      }
      onPress={() => links.nation(code)}
    />
  );
});

const styles = StyleSheet.create({
  wins: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
