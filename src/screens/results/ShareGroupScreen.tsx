import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useGroupTitle } from '../../context/groups/hooks';
import { useIsResultHidden } from '../../context/results/hooks';
import type { ScreenProps } from '../../types/navigation';
import { ResultGate } from './ResultGate';
import { RevealPrompt } from './RevealPrompt';
import { ResultLinkSection } from './share/ResultLinkSection';
import { ShareView } from './share/ShareView';
import { useGroupShareSource } from './share/useGroupShareSource';
import type { ResultProps } from './types';

function ShareGroup(props: ResultProps) {
  const { t } = useTranslation(['results', 'common']);
  const [includesNames, setIncludesNames] = useState(false);
  const source = useGroupShareSource(props, includesNames);
  const title = useGroupTitle(props.group);
  const isResultHidden = useIsResultHidden(props.group, props.result);

  if (isResultHidden) {
    return (
      <Screen header={<Header title={t('common:share')} subtitle={title} />}>
        <RevealPrompt {...props} />
      </Screen>
    );
  }
  return (
    <ShareView
      source={source}
      subtitle={title}
      optionRow={
        <SwitchRow
          title={t('share.names')}
          subtitle={t('share.namesHint')}
          icon="account-multiple-outline"
          value={includesNames}
          onChange={setIncludesNames}
        />
      }
    >
      <ResultLinkSection room={props.room} group={props.group} />
    </ShareView>
  );
}

export function ShareGroupScreen({ route }: ScreenProps<'ShareGroup'>) {
  return <ResultGate groupId={route.params.groupId} component={ShareGroup} />;
}
