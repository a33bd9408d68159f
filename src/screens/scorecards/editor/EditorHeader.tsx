import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { scorecardRanking } from '../../../../domain/scorecards/scorecard';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../context/hooks';
import { useSaveState, useScorecard } from '../../../context/scorecards/hooks';
import { SignInAgainNotice } from '../../account/SignInAgainNotice';
import { SaveStatus } from '../SaveStatus';
import { useScorecardTitle } from '../useScorecardTitle';
import type { Selection } from './selection';

export function EditorHeader({ card, lineUp }: Pick<Selection, 'card' | 'lineUp'>) {
  const { t } = useTranslation(['scorecards', 'common', 'errors']);
  const navigation = useNavigation();
  const { scorecards, toasts } = useServices();
  const title = useScorecardTitle(card);
  const { state, refusal } = useSaveState(card.id);
  const canShare = scorecardRanking(lineUp, useScorecard(card.id)).length > 0;

  async function save() {
    if (!(await scorecards.save(card))) return;
    toasts.show(t('editor.saved'));
    navigation.navigate('Tabs', { screen: 'Scorecards' }, { pop: true });
  }

  return (
    <>
      <Header
        title={title}
        subtitle={<SaveStatus state={state} />}
        actions={
          <>
            <IconButton
              icon="share-variant"
              label={t('common:share')}
              disabled={!canShare}
              onPress={() => navigation.navigate('ShareScorecard', { id: card.id })}
            />
            <Button
              compact
              variant="secondary"
              label={t('common:save')}
              onPress={() => void save()}
            />
          </>
        }
      />
      <SignInAgainNotice banner />
      {refusal && (
        <Notice
          banner
          tone="error"
          message={t('refused', { reason: t(`errors:${refusal.code}`) })}
        />
      )}
    </>
  );
}
