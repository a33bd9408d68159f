import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EMOJI, type Emoji } from '../../../domain/groups/reactions';
import { Text } from '../Text';
import { colors, radius } from '../theme';
import { Touchable } from '../Touchable';

const NAMES = {
  '😍': 'love',
  '🔥': 'fire',
  '👏': 'applause',
  '😂': 'laugh',
  '😱': 'shock',
  '😭': 'tears',
  '😴': 'sleep',
  '💃': 'dance',
} as const satisfies Record<Emoji, string>;

export function ReactionBar({ onReact }: { onReact: (emoji: Emoji) => void }) {
  const { t } = useTranslation('groups');
  return (
    <View role="toolbar" aria-label={t('reactions.label')} style={styles.bar}>
      {EMOJI.map(emoji => (
        <Touchable
          key={emoji}
          aria-label={t(`reactions.${NAMES[emoji]}`)}
          feedback="highlight"
          onPress={() => onReact(emoji)}
          style={styles.key}
        >
          <Text allowFontScaling={false} selectable={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomColor: colors.rule, borderBottomWidth: 1 },
  key: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
  },
  emoji: { fontSize: 26, lineHeight: 34 },
});
