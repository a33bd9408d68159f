import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import type { Scorecard } from '../../../domain/scorecards/schemas';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { colors, space } from '../../components/theme';
import { useServices, useSession } from '../../context/hooks';
import { useScorecardList, useScorecardsRefresh } from '../../context/scorecards/hooks';
import { OnceFetched } from './OnceFetched';
import { ScorecardRow } from './ScorecardRow';
import { SyncNotice } from './SyncNotice';

const renderRow = ({ item }: { item: Scorecard }) => <ScorecardRow card={item} />;

export function ScorecardsScreen() {
  const { t } = useTranslation(['scorecards', 'account']);
  const navigation = useNavigation();
  const { scorecards } = useServices();
  const cards = useScorecardList();
  const { isRefreshing } = useScorecardsRefresh();
  const hasAccount = useSession(session => session.profile !== null);
  const startScoring = () => navigation.navigate('NewScorecard');
  const signIn = () => navigation.navigate('SignIn');

  useFocusEffect(useCallback(() => void scorecards.refresh(), [scorecards]));

  if (cards.length === 0) {
    return (
      <Screen testID="my-scorecards" header={<Header title={t('list.title')} />}>
        <OnceFetched>
          <EmptyState
            icon="clipboard-list-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.start'), onPress: startScoring }}
          />
        </OnceFetched>
      </Screen>
    );
  }

  // Not a footer button: directly above the ad banner, it would cause accidental ad clicks.
  const headerActions = (
    <>
      {isRefreshing && <ActivityIndicator aria-label={t('list.refreshing')} color={colors.quiet} />}
      <IconButton icon="plus-circle" color="mine" label={t('list.new')} onPress={startScoring} />
    </>
  );
  const localOnlyNotice = (
    <Notice
      icon="cellphone-check"
      message={t('list.localOnly')}
      action={{ label: t('account:signIn.title'), onPress: signIn }}
    />
  );

  return (
    <Screen
      variant="fixed"
      testID="my-scorecards"
      header={<Header title={t('list.title')} actions={headerActions} />}
    >
      <FlatList
        data={cards}
        keyExtractor={card => card.id}
        renderItem={renderRow}
        initialNumToRender={4}
        windowSize={7}
        // The rename sheet is a descendant, so the list would capture the first tap on its Save.
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={hasAccount ? <SyncNotice /> : localOnlyNotice}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.l, paddingBottom: space.l },
});
