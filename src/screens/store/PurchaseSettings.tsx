import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { colors } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../context/hooks';
import { isAdFree } from '../../context/purchases/holdings';
import { useAdConsent, useShop, useStanding } from '../../context/purchases/hooks';
import { useOpenPage } from '../account/useOpenPage';
import { useTill } from './useTill';

export function PurchaseSettings() {
  const { t } = useTranslation('store');
  const { device, purchases } = useServices();
  const navigation = useNavigation();
  const openPage = useOpenPage();
  const standing = useStanding();
  const { busy } = useShop();
  const { remark, restore } = useTill();
  const { hasPrivacyOptions } = useAdConsent(useIsFocused());
  const [isReporting, setIsReporting] = useState(false);

  const restoreMessage = remark ? t(`remark.${remark}`) : undefined;
  useAnnouncement(restoreMessage);

  const isOwned = isAdFree(standing);
  const hasAds = device.ads !== null && !isOwned;
  const status = isOwned ? 'owned' : standing === 'free' ? 'payOnce' : standing;

  return (
    <Section title={t('settings.title')}>
      <Panel rows>
        <ListRow
          leading={
            <Icon name={isOwned ? 'check-decagram' : 'ticket-confirmation-outline'} color="mine" />
          }
          title={t('product')}
          subtitle={t(`pass.${status}`)}
          onPress={() => navigation.navigate('Store')}
        />
        {device.billing && (
          <View aria-live="polite">
            <ListRow
              icon="restore"
              title={t('restore')}
              subtitle={restoreMessage}
              trailing={busy ? <ActivityIndicator aria-hidden color={colors.mine} /> : null}
              disabled={busy !== null}
              onPress={restore}
            />
          </View>
        )}
        {hasAds && hasPrivacyOptions && (
          <ListRow
            icon="shield-account-outline"
            title={t('ads.options')}
            onPress={() => void purchases.adConsent.showPrivacyOptions()}
          />
        )}
        {hasAds && (
          <ListRow
            icon="flag-outline"
            title={t('ads.report')}
            onPress={() => setIsReporting(true)}
          />
        )}
      </Panel>
      <ConfirmDialog
        visible={isReporting}
        title={t('ads.report')}
        message={t('ads.reportHow')}
        confirmLabel={t('contact')}
        onConfirm={() => {
          setIsReporting(false);
          openPage('contact');
        }}
        onCancel={() => setIsReporting(false)}
      />
    </Section>
  );
}
