import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Flag } from '../Flag';
import { FontScaleLimit } from '../FontScaleLimit';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { MAX_DENSE_FONT_SCALE } from '../theme';

const YEAR_WIDTH = 82;
const FLAG_WIDTH = 38;

interface Props {
  year: number;
  city: string;
  /** The winners' nations; `icon` stands in when there is none. */
  flags: string[];
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function YearRow({ year, city, flags, icon, ...row }: Props) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_DENSE_FONT_SCALE);
  const shared = flags.length > 1;
  return (
    <ListRow
      {...row}
      ruled
      singleLine={!shared}
      trailing={null}
      leading={
        <>
          <View style={{ width: YEAR_WIDTH * scale }}>
            <FontScaleLimit value={MAX_DENSE_FONT_SCALE}>
              <Text variant="title">{year}</Text>
              <Text variant="small" color="quiet" numberOfLines={1}>
                {city}
              </Text>
            </FontScaleLimit>
          </View>
          <View style={styles.flags}>
            {flags.map(code => (
              <Flag key={code} code={code} width={shared ? FLAG_WIDTH / 2 - 1 : FLAG_WIDTH} />
            ))}
            {flags.length === 0 && <Icon name={icon} color="quiet" />}
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  flags: {
    width: FLAG_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 2,
  },
});
