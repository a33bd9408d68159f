import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { voterCount } from '../../../../domain/board';
import { isRanked } from '../../../../domain/scoring';
import { EmptyState } from '../../../components/EmptyState';
import { useEntryRowHeight } from '../../../components/EntryRow';
import { RankedRow, UnrankedRow } from '../../../components/groups/BoardRows';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { space } from '../../../components/theme';
import { useRanking } from '../../../context/groups/hooks';
import { useRoomState } from '../../../context/room/hooks';
import type { LabelledEntry } from '../../../types/entry';
import type { RoomProps } from './types';
import { VotesSheet } from './VotesSheet';

function HiddenBoard({ room, entries }: RoomProps) {
  const { t } = useTranslation('groups');
  const ballots = useRoomState(room, state => state.ballots);
  const total = useRoomState(room, state => state.members.length);
  return (
    <ScrollView tabIndex={0}>
      <Notice banner icon="eye-off-outline" message={t('board.hidden')} />
      {entries.map(entry => (
        <UnrankedRow
          key={entry.id}
          entry={entry}
          voters={voterCount(ballots, entry.key)}
          total={total}
        />
      ))}
    </ScrollView>
  );
}

function LiveBoard({ room, entries }: RoomProps) {
  const { t } = useTranslation('groups');
  const ballots = useRoomState(room, state => state.ballots);
  const total = useRoomState(room, state => state.members.length);
  const ranking = useRanking(room, entries);
  const rowHeight = useEntryRowHeight();
  const [opened, open] = useState<LabelledEntry | null>(null);
  const unranked = entries.filter(entry => !isRanked(entry) && voterCount(ballots, entry.key) > 0);

  return (
    <>
      <ScrollView contentContainerStyle={styles.board}>
        {ranking.length === 0 && unranked.length === 0 && (
          <EmptyState
            icon="podium"
            title={t('board.emptyTitle')}
            message={t('board.emptyMessage')}
          />
        )}
        <View style={{ height: ranking.length * rowHeight }}>
          {ranking.map(({ entry, place, mean, voters }) => (
            <RankedRow key={entry.id} {...{ entry, place, mean, voters, total }} onPress={open} />
          ))}
        </View>
        {unranked.length > 0 && (
          <Section inset title={t('board.notRanked')}>
            {unranked.map(entry => (
              <UnrankedRow
                key={entry.id}
                entry={entry}
                voters={voterCount(ballots, entry.key)}
                total={total}
                onPress={open}
              />
            ))}
          </Section>
        )}
      </ScrollView>
      {opened && <VotesSheet room={room} entry={opened} onClose={() => open(null)} />}
    </>
  );
}

export function BoardTab(props: RoomProps) {
  return props.group.hiddenBoard ? <HiddenBoard {...props} /> : <LiveBoard {...props} />;
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: space.s },
});
