import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { useServices } from '../../../context/hooks';
import { useRoomState } from '../../../context/room/hooks';
import { useScorecardList } from '../../../context/scorecards/hooks';
import type { GroupProps } from '../types';

/** Copies the member's group scores to a personal scorecard, or links to an existing copy. */
export function SaveScoresRow({ room, group }: GroupProps) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { scorecards } = useServices();
  const personalScorecards = useScorecardList();
  const ownScores = useRoomState(room, state => state.mine);

  const scores: Record<string, number> = {};
  for (const { entryId, value } of Object.values(ownScores)) {
    if (value !== null) scores[entryId] = value;
  }
  if (isEmpty(scores)) return null;

  const existingCopy = personalScorecards.find(scorecard =>
    isEqual(mapValues(scorecard.scores, 'value'), scores),
  );
  return (
    <Panel rows>
      {existingCopy ? (
        <ListRow
          title={t('jury.open')}
          subtitle={t('jury.saved')}
          icon="check-circle-outline"
          onPress={() => navigation.navigate('Scorecard', { id: existingCopy.id })}
        />
      ) : (
        <ListRow
          title={t('jury.save')}
          subtitle={t('jury.saveHint')}
          icon="content-save-outline"
          trailing={null}
          onPress={() =>
            scorecards.createFrom({ showId: group.showId, title: group.title, scores })
          }
        />
      )}
    </Panel>
  );
}
