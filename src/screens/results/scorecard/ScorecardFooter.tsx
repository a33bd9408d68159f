import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { colors, space } from '../../../components/theme';
import { useHasSeenReveal } from '../../../context/results/hooks';
import type { ResultProps } from '../types';
import { useResultNavigation } from '../useResultNavigation';

export function ScorecardFooter({ group, result }: ResultProps) {
  const { t } = useTranslation(['results', 'common']);
  const { openReveal, openShare } = useResultNavigation(group.id);
  const hasSeenReveal = useHasSeenReveal(group.id);

  return (
    <View style={styles.footer}>
      {result.ranking.length > 0 && (
        <Button
          label={t(hasSeenReveal ? 'reveal.replay' : 'reveal.watch')}
          icon={hasSeenReveal ? 'replay' : 'play'}
          variant="secondary"
          compact
          onPress={openReveal}
          style={styles.revealButton}
        />
      )}
      <Button
        label={t('common:share')}
        icon="share-variant"
        variant="room"
        compact
        onPress={openShare}
        style={styles.shareButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderTopColor: colors.rule,
    borderTopWidth: 1,
  },
  revealButton: { flexGrow: 1, flexShrink: 1 },
  shareButton: { flexGrow: 1 },
});
