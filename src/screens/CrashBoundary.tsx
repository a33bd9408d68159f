import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';

function Crashed({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('errors');
  const navigation = useNavigation();
  const goHome = () => navigation.reset({ routes: [{ name: 'Tabs' }] });

  return (
    <Screen>
      <ErrorState title={t('crash.title')} message={t('crash.body')} onRetry={onRetry}>
        <Button variant="secondary" label={t('crash.home')} onPress={goHome} />
      </ErrorState>
    </Screen>
  );
}

/** Keeps a screen that throws from taking the app with it. Scores live outside React, so none is lost. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
