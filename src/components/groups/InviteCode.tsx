import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { invitationLink, spacedCode } from '../../../domain/groups/code';
import { Text } from '../Text';
import { colors } from '../theme';

interface Props {
  code: string;
  serverUrl: string;
  /** The side of the QR code's tile. The letters under it are about as wide. */
  size?: number;
}

export const InviteCode = memo(function InviteCode({ code, serverUrl, size = 200 }: Props) {
  const { t } = useTranslation('groups');
  // Scanners need dark on light, with a light margin all round.
  const margin = Math.round(size * 0.09);
  return (
    <View style={[styles.invite, { gap: size * 0.06 }]}>
      <View
        accessible
        role="img"
        aria-label={t('invite.qr')}
        style={[styles.tile, { padding: margin, borderRadius: margin }]}
      >
        <QRCode
          value={invitationLink(serverUrl, code)}
          size={size - 2 * margin}
          color={colors.ground}
          backgroundColor={colors.text}
        />
      </View>
      <Text
        testID="invite-code"
        variant="display"
        selectable
        allowFontScaling={false}
        style={{ fontSize: size * 0.16, lineHeight: size * 0.2, letterSpacing: size * 0.01 }}
      >
        {spacedCode(code)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  invite: { alignItems: 'center' },
  tile: { backgroundColor: colors.text },
});
