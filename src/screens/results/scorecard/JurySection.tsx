import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Juror } from '../../../../domain/results/jurors';
import { computeJurorTopTen } from '../../../../domain/results/ranking';
import { Avatar } from '../../../components/Avatar';
import { EntryRow } from '../../../components/EntryRow';
import { Flag } from '../../../components/Flag';
import { ListRow } from '../../../components/ListRow';
import { ScoreTile } from '../../../components/ScoreTile';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../components/theme';
import type { LabelledEntry } from '../../../types/entry';
import type { ResultProps } from '../types';
import { SaveScoresRow } from './SaveScoresRow';
import { useNamedJurors, type NamedJuror } from './useNamedJurors';

const PREVIEW_FLAG_COUNT = 3;

function TopFlags({ entries, juror }: { entries: LabelledEntry[]; juror: Juror }) {
  const topRows = computeJurorTopTen(entries, juror).slice(0, PREVIEW_FLAG_COUNT);
  return (
    <View style={styles.flags}>
      {topRows.map(({ entry }) => (
        <Flag key={entry.id} code={entry.nationCode} width={27} />
      ))}
    </View>
  );
}

export function JurySection({ room, group, result }: ResultProps) {
  const { t } = useTranslation('results');
  const jurors = useNamedJurors(room, result);
  const [selectedJuror, setSelectedJuror] = useState<NamedJuror | null>(null);

  return (
    <>
      <FlatList
        data={jurors}
        keyExtractor={juror => String(juror.seat)}
        ListHeaderComponent={
          <View style={styles.header}>
            <SaveScoresRow room={room} group={group} />
            <Section title={t('jury.title')} />
          </View>
        }
        renderItem={({ item: juror }) => (
          <ListRow
            testID="juror-row"
            title={juror.isCurrentUser ? t('jury.you', { name: juror.name }) : juror.name}
            subtitle={t('jury.scored', { count: juror.scores.size })}
            singleLine
            ruled
            leading={<Avatar name={juror.name} color={juror.isCurrentUser ? 'mine' : undefined} />}
            trailing={<TopFlags entries={result.entries} juror={juror} />}
            onPress={() => setSelectedJuror(juror)}
          />
        )}
      />
      {selectedJuror && (
        <Sheet
          visible
          title={selectedJuror.name}
          subtitle={t('jury.topTen')}
          padded={false}
          onClose={() => setSelectedJuror(null)}
        >
          {computeJurorTopTen(result.entries, selectedJuror).map(({ entry, place, value }) => (
            <EntryRow
              key={entry.id}
              testID="juror-top-ten-row"
              entry={entry}
              position={place}
              trailing={<ScoreTile value={value} size={40} />}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.s, paddingHorizontal: space.m, paddingVertical: space.xs },
  flags: { flexDirection: 'row', gap: space.xs },
});
