import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Lamps } from '../Lamps';
import { CanvasScale, CanvasView } from './canvas';
import { CanvasText } from './CanvasText';

export function Logo() {
  const { t } = useTranslation('navigation');
  return (
    <CanvasView style={styles.logo}>
      <Lamps size={16 * use(CanvasScale)} />
      <CanvasText font="display" size={30}>
        {t('appName')}
      </CanvasText>
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: 20 },
});
