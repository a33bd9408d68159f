import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { LampRing } from './LampRing';
import { Text } from './Text';
import { space } from './theme';

/** In a shorter window, the illustration would push the buttons out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 640;

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  /** Further buttons, under the main one. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: Props) {
  const hasButtons = Boolean(action || children);
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_ILLUSTRATION;

  return (
    <View style={styles.state}>
      {hasButtons && isShortWindow ? null : (
        <LampRing size={104}>
          <Icon name={icon} size={40} />
        </LampRing>
      )}
      <View style={styles.block}>
        <Text role="heading" aria-level={2} variant="lead" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="quiet" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {hasButtons ? (
        <View style={styles.block}>
          {action && <Button {...action} />}
          {children}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  block: { width: '100%', maxWidth: 320, gap: space.s },
});
