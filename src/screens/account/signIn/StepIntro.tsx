import { StyleSheet, View } from 'react-native';
import { Lamps } from '../../../components/Lamps';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';

export function StepIntro({ heading, message }: { heading: string; message: string }) {
  return (
    <View style={styles.intro}>
      <Lamps size={12} />
      <Text role="heading" aria-level={2} variant="headline">
        {heading}
      </Text>
      <Text color="quiet">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.m, paddingTop: space.l, paddingBottom: space.s },
});
