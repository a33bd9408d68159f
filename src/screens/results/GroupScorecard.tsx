import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chips';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { MAX_DENSE_FONT_SCALE, MAX_FIXED_FONT_SCALE, space } from '../../components/theme';
import { useGroupResult, useIsResultHidden } from '../../context/results/hooks';
import { useRoomState } from '../../context/room/hooks';
import type { Room } from '../../context/room/room';
import { ResultLoading } from './ResultLoading';
import { RevealPrompt } from './RevealPrompt';
import { AwardsSection } from './scorecard/AwardsSection';
import { GridSection } from './scorecard/GridSection';
import { JurySection } from './scorecard/JurySection';
import { RankingSection } from './scorecard/RankingSection';
import { ScorecardFooter } from './scorecard/ScorecardFooter';
import type { GroupProps, ResultProps } from './types';

const SECTIONS = ['ranking', 'awards', 'jury', 'grid'] as const;

function ScorecardSections(props: ResultProps) {
  const { t } = useTranslation('results');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('ranking');
  const isResultHidden = useIsResultHidden(props.group, props.result);
  const hasRanking = props.result.ranking.length > 0;

  if (isResultHidden) {
    return (
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <RevealPrompt {...props} />
      </ScrollView>
    );
  }
  return (
    <View testID="group-scorecard" style={styles.container}>
      {hasRanking && (
        <View style={styles.sectionPicker}>
          <FontScaleLimit value={MAX_DENSE_FONT_SCALE}>
            <Chips
              label={t('sections.label')}
              options={SECTIONS.map(value => ({ value, label: t(`sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
          </FontScaleLimit>
        </View>
      )}
      {section === 'ranking' && <RankingSection {...props} />}
      {section === 'awards' && <AwardsSection {...props} />}
      {section === 'jury' && <JurySection {...props} />}
      {section === 'grid' && <GridSection {...props} />}
      <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
        <ScorecardFooter {...props} />
      </FontScaleLimit>
    </View>
  );
}

function LoadedGroupScorecard({ room, group }: GroupProps) {
  const result = useGroupResult(room, group);
  if (!result) return <ResultLoading room={room} />;
  return <ScorecardSections room={room} group={group} result={result} />;
}

/** The scorecard tab of a closed group's room. */
export function GroupScorecard({ room }: { room: Room }) {
  const group = useRoomState(room, state => state.group);
  return group && <LoadedGroupScorecard room={room} group={group} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  sectionPicker: { paddingHorizontal: space.m, paddingVertical: space.s },
});
