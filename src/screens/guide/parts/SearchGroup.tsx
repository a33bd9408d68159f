import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ResultGroup } from '../../../../domain/guide/search';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { ArtistRow } from './ArtistRow';
import { ContestRow } from './ContestRow';
import { NationRow } from './NationRow';
import { SongRow } from './SongRow';

const FIRST_ROWS = 5;
const MORE_ROWS = 40;

function rowsOf(group: ResultGroup, count: number) {
  switch (group.kind) {
    case 'contests':
      return group.items.slice(0, count).map(item => <ContestRow key={item.id} contest={item} />);
    case 'entries':
      return group.items.slice(0, count).map(item => <SongRow key={item.id} entry={item} />);
    case 'artists':
      return group.items.slice(0, count).map(item => <ArtistRow key={item.id} artist={item} />);
    case 'nations':
      return group.items.slice(0, count).map(({ code }) => <NationRow key={code} code={code} />);
  }
}

export function SearchGroup({ group }: { group: ResultGroup }) {
  const { t } = useTranslation(['guide', 'common']);
  const [opened, setOpened] = useState({ group, count: FIRST_ROWS });
  // A new query starts short again, without redrawing the rows that it shares with the last.
  const count = opened.group === group ? opened.count : FIRST_ROWS;

  return (
    <Section title={t(group.kind)} inset>
      <View role="group" aria-label={t(group.kind)}>
        {rowsOf(group, count)}
        {group.items.length > count && (
          <Button
            label={t('common:showMore')}
            variant="quiet"
            icon="chevron-down"
            compact
            onPress={() => setOpened({ group, count: count + MORE_ROWS })}
          />
        )}
      </View>
    </Section>
  );
}
