import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Invitation } from '../../../../domain/groups/schemas';
import { TOP_SCORE } from '../../../../domain/scoring';
import { Header } from '../../../components/Header';
import { Lamps } from '../../../components/Lamps';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../components/theme';
import { useSystemBack } from '../../../components/useSystemBack';
import { useLabels } from '../../../context/catalogue/hooks';
import { useGroupTitle } from '../../../context/groups/hooks';
import { useServices } from '../../../context/hooks';
import { isAboutName, NameField, useNameDraft } from '../NameField';
import { TakeSeatButton } from '../TakeSeatButton';
import { TermsLinks } from '../TermsLinks';
import { useAttempt } from '../useAttempt';

function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation('groups');
  const labels = useLabels();
  const { title, showId, hostName, memberCount } = invitation;
  const facts = [title && labels.showOfYear(showId), t('people', { count: memberCount })];

  return (
    <View testID="invitation" style={styles.card}>
      <View style={styles.top}>
        <Text variant="smallStrong" color="ground">
          {t('join.invited')}
        </Text>
        <Lamps value={TOP_SCORE} color="ground" size={6} />
      </View>
      <Text role="heading" aria-level={2} variant="title" color="ground">
        {useGroupTitle(invitation)}
      </Text>
      <View>
        {hostName ? (
          <Text variant="strong" color="ground">
            {t('join.hostedBy', { name: hostName })}
          </Text>
        ) : null}
        <Text color="ground">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
    </View>
  );
}

interface Props {
  code: string;
  invitation: Invitation;
  onBack?: () => void;
  onSeated: (groupId: string) => void;
}

export function NameStep({ code, invitation, onBack, onSeated }: Props) {
  const { t } = useTranslation('groups');
  const { groups } = useServices();
  const attempt = useAttempt();
  const draft = useNameDraft(attempt.reset);
  useSystemBack(onBack);

  function join() {
    const name = draft.check();
    if (!name) return;
    attempt.run(
      () => groups.join(code, name),
      ({ group }) => onSeated(group.id),
    );
  }

  return (
    <Screen
      variant="form"
      header={<Header title={t('join.title')} onBack={onBack} />}
      footer={
        <TakeSeatButton
          label={t('join.submit')}
          consent={t('join.consent')}
          error={isAboutName(attempt.failure) ? null : attempt.error}
          busy={attempt.busy}
          onPress={join}
        />
      }
    >
      <InvitationCard invitation={invitation} />
      <NameField draft={draft} failure={attempt.failure} onSubmit={join} />
      <Notice
        icon={invitation.hiddenBoard ? 'eye-off-outline' : 'eye-outline'}
        message={t(invitation.hiddenBoard ? 'join.scoresShownLater' : 'join.scoresShown')}
      />
      <TermsLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, padding: space.l, backgroundColor: colors.room, borderRadius: radius.l },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
