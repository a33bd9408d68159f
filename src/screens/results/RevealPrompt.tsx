import { useTranslation } from 'react-i18next';
import { countRevealSteps } from '../../../domain/results/reveal';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../context/hooks';
import type { ResultProps } from './types';
import { useResultFormat } from './useResultFormat';
import { useResultNavigation } from './useResultNavigation';

/** Replaces a hidden result until the member finishes or skips the reveal. */
export function RevealPrompt({ group, result }: ResultProps) {
  const { t } = useTranslation('results');
  const { reveals } = useServices();
  const { openReveal } = useResultNavigation(group.id);
  const { formatRevealIntro } = useResultFormat();
  const rankedCount = result.ranking.length;
  const isInProgress = group.revealStep > 0 && group.revealStep < countRevealSteps(rankedCount);

  return (
    <EmptyState
      icon="email-seal"
      title={t('reveal.title')}
      message={isInProgress ? t('reveal.underWay') : formatRevealIntro(rankedCount)}
      action={{ label: t('reveal.watch'), onPress: openReveal }}
    >
      <Button
        label={t('reveal.skipToResult')}
        variant="quiet"
        onPress={() => reveals.markSeen(group.id)}
      />
    </EmptyState>
  );
}
