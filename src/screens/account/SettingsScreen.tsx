import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useSession } from '../../context/hooks';
import type { ScreenProps } from '../../types/navigation';
import { PurchaseSettings } from '../store/PurchaseSettings';
import { DeleteAccountRow } from './settings/DeleteAccountRow';
import { DisplayNameRow } from './settings/DisplayNameRow';
import { Identity } from './settings/Identity';
import { LanguageRow } from './settings/LanguageRow';
import { SignOutRow } from './settings/SignOutRow';
import { SignInAgainNotice } from './SignInAgainNotice';
import { useOpenPage } from './useOpenPage';

const PAGES = [
  { page: 'contact', icon: 'email-outline' },
  { page: 'privacy', icon: 'shield-outline' },
  { page: 'terms', icon: 'file-document-outline' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('account');
  const openPage = useOpenPage();
  const profile = useSession(session => session.profile);

  return (
    <Screen testID="settings" header={<Header title={t('settings.title')} />}>
      <SignInAgainNotice />
      <Identity profile={profile} />
      <Panel rows>
        {profile && <DisplayNameRow name={profile.displayName} />}
        <LanguageRow />
      </Panel>
      <PurchaseSettings />
      <Section title={t('settings.smallPrint')}>
        <Panel rows>
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          {PAGES.map(({ page, icon }) => (
            <ListRow
              key={page}
              icon={icon}
              title={t(`settings.${page}`)}
              trailing={<Icon name="open-in-new" size={18} color="quiet" />}
              onPress={() => openPage(page)}
            />
          ))}
        </Panel>
      </Section>
      {profile && (
        <Section title={t('settings.account')}>
          <Panel rows>
            <SignOutRow />
            <DeleteAccountRow />
          </Panel>
        </Section>
      )}
      <Text variant="small" color="quiet" align="center">
        {t('settings.unofficial')}
      </Text>
    </Screen>
  );
}
