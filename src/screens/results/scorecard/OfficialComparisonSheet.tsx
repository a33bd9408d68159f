import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  ComparisonRow,
  OfficialComparison,
} from '../../../../domain/results/officialComparison';
import { Flag } from '../../../components/Flag';
import { Panel } from '../../../components/Panel';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { colors, MAX_DENSE_FONT_SCALE, space } from '../../../components/theme';
import { useFormat } from '../../../components/useFormat';
import { useSeatName } from '../../../context/groups/hooks';
import type { Room } from '../../../context/room/room';
import type { LabelledEntry } from '../../../types/entry';
import { useResultFormat } from '../useResultFormat';

const CELL_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE,
} as const;

/** A positive `difference` means that the group placed the entry higher. */
function formatDifference(difference: number): string {
  if (difference === 0) return '=';
  return difference > 0 ? `+${difference}` : `−${-difference}`;
}

interface RowProps {
  row: ComparisonRow<LabelledEntry>;
  showsDifference: boolean;
}

function TableRow({ row: { entry, groupPlace, officialPlace }, showsDifference }: RowProps) {
  const { t } = useTranslation('results');
  const format = useFormat();
  const label = t('europe.row', {
    nation: entry.nationName,
    ours: format.ordinal(groupPlace),
    official: format.ordinal(officialPlace),
  });

  return (
    <View accessible role="listitem" aria-label={label} style={[styles.row, styles.bodyRow]}>
      <Flag code={entry.nationCode} width={27} />
      <Text
        variant="strong"
        numberOfLines={1}
        style={styles.nation}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      >
        {entry.nationName}
      </Text>
      {showsDifference && (
        <Text variant="small" color="quiet" {...CELL_PROPS}>
          {formatDifference(officialPlace - groupPlace)}
        </Text>
      )}
      <Text variant="figure" color="room" style={styles.cell} {...CELL_PROPS}>
        {groupPlace}
      </Text>
      <Text variant="figure" style={styles.cell} {...CELL_PROPS}>
        {officialPlace}
      </Text>
    </View>
  );
}

interface Props {
  room: Room;
  comparison: OfficialComparison<LabelledEntry>;
  onClose: () => void;
}

export function OfficialComparisonSheet({ room, comparison, onClose }: Props) {
  const { rows, isComplete, closestJurors } = comparison;
  const { t } = useTranslation('results');
  const { formatNames } = useResultFormat();
  const getSeatName = useSeatName(room);

  return (
    <Sheet visible title={t('europe.title')} onClose={onClose}>
      {closestJurors && (
        <Panel accessible testID="closest-jurors" style={styles.summary}>
          <Text variant="smallStrong" color="ground">
            {t('europe.closest')}
          </Text>
          <Text variant="lead" color="ground">
            {formatNames(closestJurors.seats.map(getSeatName))}
          </Text>
          <Text variant="small" color="ground">
            {t('europe.agreement', { percent: closestJurors.agreementPercent })}
          </Text>
        </Panel>
      )}
      <View>
        <View aria-hidden style={styles.row}>
          <Text variant="smallStrong" color="room" style={styles.cell} {...CELL_PROPS}>
            {t('europe.us')}
          </Text>
          <Text variant="smallStrong" style={styles.cell} {...CELL_PROPS}>
            {t('europe.europe')}
          </Text>
        </View>
        <View role="list" tabIndex={0}>
          {rows.map(row => (
            <TableRow key={row.entry.id} row={row} showsDifference={isComplete} />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 0, backgroundColor: colors.room },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  bodyRow: { minHeight: 44, borderBottomColor: colors.rule, borderBottomWidth: 1 },
  nation: { flex: 1, marginHorizontal: space.s },
  cell: { width: 56 },
});
