import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GroupSummary } from '../../../domain/groups/schemas';
import { Button } from '../../components/Button';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { colors, MAX_FIXED_FONT_SCALE, radius } from '../../components/theme';
import { useFormat } from '../../components/useFormat';
import { useLabels } from '../../context/catalogue/hooks';
import { useGroupTitle } from '../../context/groups/hooks';

const INITIAL_ROW_COUNT = 10;
const PAGE_SIZE = 30;

function GroupRow({ group }: { group: GroupSummary }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const labels = useLabels();
  const format = useFormat();
  const isOpen = group.state === 'open';
  const facts = [
    group.title && labels.showOfYear(group.showId),
    t('people', { count: group.memberCount }),
    isOpen && group.isHost && t('host'),
    group.closedAt && format.date(group.closedAt, 'short'),
  ];

  return (
    <ListRow
      testID="group-row"
      title={useGroupTitle(group)}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={
        <View style={[styles.tile, isOpen && styles.open]}>
          <Icon name={isOpen ? 'sofa' : 'trophy-outline'} color={isOpen ? 'ground' : 'quiet'} />
        </View>
      }
      onPress={() => navigation.navigate('Room', { groupId: group.id })}
    />
  );
}

/** A titled list of groups, or nothing when there are none. */
export function GroupRows({ title, groups }: { title: string; groups: GroupSummary[] }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (groups.length === 0) return null;

  return (
    <Section title={title}>
      <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
        <Panel rows>
          {groups.slice(0, rowCount).map(group => (
            <GroupRow key={group.id} group={group} />
          ))}
        </Panel>
      </FontScaleLimit>
      {groups.length > rowCount && (
        <Button
          label={t('showMore')}
          variant="quiet"
          icon="chevron-down"
          compact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.key,
    borderRadius: radius.m,
  },
  open: { backgroundColor: colors.room },
});
