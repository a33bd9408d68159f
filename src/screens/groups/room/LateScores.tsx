import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EntryRow } from '../../../components/EntryRow';
import { LateNotice } from '../../../components/groups/LateNotice';
import { ScoreTile } from '../../../components/ScoreTile';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useServices } from '../../../context/hooks';
import { useLateScores } from '../../../context/room/hooks';
import type { RoomProps } from './types';

/** Scores that were still waiting when the group closed. They stay until kept or discarded. */
export function LateScores({ room, group, entries }: RoomProps) {
  const { t } = useTranslation('groups');
  const { rooms, scorecards, toasts } = useServices();
  const late = useLateScores(room);
  const isFocused = useIsFocused();
  const [isReviewing, setReviewing] = useState(true);
  if (late.length === 0) return null;

  async function keep() {
    const scores: Record<string, number> = {};
    for (const { entryId, value } of [...Object.values(room.store.getState().mine), ...late]) {
      if (value === null) delete scores[entryId];
      else scores[entryId] = value;
    }
    scorecards.createFrom({ showId: group.showId, title: group.title, scores });
    await rooms.dismissTooLate(room.id);
    toasts.show(t('late.kept'));
  }

  if (!isReviewing || !isFocused) {
    return <LateNotice banner count={late.length} onReview={() => setReviewing(true)} />;
  }

  return (
    <Sheet
      visible
      title={t('late.title', { count: late.length })}
      padded={false}
      onClose={() => setReviewing(false)}
      footer={
        <>
          <Button label={t('late.keep')} onPress={() => void keep()} />
          <Button
            label={t('late.discard')}
            variant="secondary"
            onPress={() => void rooms.dismissTooLate(room.id)}
          />
        </>
      }
    >
      <Text color="quiet" style={styles.message}>
        {t('late.message')}
      </Text>
      {entries.map(entry => {
        const score = late.find(each => each.entryId === entry.id);
        return (
          score && (
            <EntryRow
              key={entry.id}
              testID="late-score"
              entry={entry}
              trailing={<ScoreTile value={score.value} size={40} />}
            />
          )
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: space.l, paddingBottom: space.s },
});
