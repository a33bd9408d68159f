import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { space } from '../../components/theme';
import { useGroupList } from '../../context/groups/hooks';
import { useServices, useSession } from '../../context/hooks';
import { SignInAgainNotice } from '../account/SignInAgainNotice';
import { GroupRows } from './GroupRows';
import { LateScoreNotices } from './LateScoreNotices';

function WaysIn() {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  return (
    <View style={styles.ways}>
      <Button
        label={t('start')}
        icon="plus"
        onPress={() => navigation.navigate('NewGroup')}
        style={styles.way}
      />
      <Button
        label={t('joinWithCode')}
        icon="login"
        variant="secondary"
        onPress={() => navigation.navigate('Join')}
        style={styles.way}
      />
    </View>
  );
}

function GroupList() {
  const { t } = useTranslation(['groups', 'errors', 'common']);
  const navigation = useNavigation();
  const { groups } = useServices();
  const hasAccount = useSession(session => session.profile !== null);
  const hasToken = useSession(session => session.token !== null);
  const { open, past, isKnown, failure } = useGroupList();
  const retry = () => void groups.refresh();

  if (hasToken && !isKnown) {
    return (
      <>
        <WaysIn />
        {failure ? (
          <ErrorState
            offline={failure.code === 'offline'}
            message={t(`errors:${failure.code}`)}
            onRetry={retry}
          />
        ) : (
          <LoadingState />
        )}
      </>
    );
  }

  if (open.length + past.length === 0) {
    return (
      <EmptyState
        icon="account-group"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      >
        <WaysIn />
        {!hasAccount && (
          <Button
            label={t('list.signIn')}
            variant="quiet"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <WaysIn />
      {failure && hasToken && (
        <Notice
          tone="offline"
          message={t('list.stale')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      <GroupRows title={t('list.open')} groups={open} />
      <GroupRows title={t('list.past')} groups={past} />
    </>
  );
}

export function GroupsScreen() {
  const { t } = useTranslation('groups');
  return (
    <Screen testID="groups" header={<Header title={t('title')} />}>
      <SignInAgainNotice />
      <LateScoreNotices />
      <GroupList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  way: { flexGrow: 1, maxWidth: '100%' },
});
