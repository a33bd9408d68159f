import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareWithOfficialResult } from '../../../../domain/results/officialComparison';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import type { ResultProps } from '../types';
import { OfficialComparisonSheet } from './OfficialComparisonSheet';

/** Opens "Us against Europe". The official result is a spoiler, so it renders only after a tap. */
export function OfficialComparisonRow({ room, result }: ResultProps) {
  const { t } = useTranslation('results');
  const [isOpen, setIsOpen] = useState(false);
  const comparison = useMemo(
    () => compareWithOfficialResult(result.entries, result.ballots),
    [result],
  );
  if (!comparison) return null;

  return (
    <>
      <Panel rows>
        <ListRow
          title={t('europe.title')}
          subtitle={t('europe.spoiler')}
          icon="earth"
          onPress={() => setIsOpen(true)}
        />
      </Panel>
      {isOpen && (
        <OfficialComparisonSheet
          room={room}
          comparison={comparison}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
