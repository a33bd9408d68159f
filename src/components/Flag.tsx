import memoize from 'lodash/memoize';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';
import * as bundledFlags from '../../assets/flags';
import { Text } from './Text';
import { colors } from './theme';

const sources: Record<string, string | undefined> = bundledFlags;

const drawingOf = memoize((code: string) => {
  const source = sources[code];
  return source ? parse(source) : null;
});

interface Props {
  code: string;
  width?: number;
  /** Give the nation's name where no text beside the flag says it. */
  label?: string;
}

export const Flag = memo(function Flag({ code, width = 33, label }: Props) {
  const drawing = drawingOf(code);
  const height = (width * 2) / 3;
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, { width, height, borderRadius: width / 9 }]}
    >
      {drawing ? (
        <SvgAst ast={drawing} override={{ width, height }} />
      ) : (
        <Text
          variant="figure"
          align="center"
          allowFontScaling={false}
          style={{ fontSize: width / 3, lineHeight: height }}
        >
          {code}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.key },
});
