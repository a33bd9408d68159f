import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useResultNavigation } from '../useResultNavigation';
import { useRevealLabels, type RevealProps } from './useRevealLabels';

export function RevealFooter({ room, reveal }: RevealProps) {
  const { t } = useTranslation(['results', 'common']);
  const { statusText, nextButtonLabel } = useRevealLabels({ room, reveal });
  const { openRoom, openShare } = useResultNavigation(room.id);

  if (reveal.isFinished) {
    return (
      <View style={styles.buttons}>
        <Button
          label={t('reveal.scorecard')}
          variant="secondary"
          onPress={openRoom}
          style={styles.button}
        />
        <Button
          label={t('common:share')}
          icon="share-variant"
          variant="room"
          onPress={openShare}
          style={styles.button}
        />
      </View>
    );
  }
  return (
    <>
      {statusText ? (
        <Text variant="small" color="quiet" align="center">
          {statusText}
        </Text>
      ) : null}
      <Button
        label={nextButtonLabel}
        variant={reveal.mode === 'follower' ? 'secondary' : 'primary'}
        onPress={reveal.showNextPlace}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1 },
});
