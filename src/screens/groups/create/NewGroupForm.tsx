import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodError } from 'zod';
import {
  groupTitleSchema,
  IDLE_HOURS_BEFORE_CLOSING,
  MAX_GROUP_TITLE_LENGTH,
} from '../../../../domain/groups/schemas';
import { tidyLine } from '../../../../domain/text';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../context/hooks';
import { useShowToScore } from '../../../context/scorecards/hooks';
import { ShowPicker } from '../../scorecards/ShowPicker';
import { lineCounter } from '../lineCounter';
import { isAboutName, NameField, useNameDraft } from '../NameField';
import { TakeSeatButton } from '../TakeSeatButton';
import { TermsLinks } from '../TermsLinks';
import { useAttempt } from '../useAttempt';
import { useFocusOnError } from '../useFocusOnError';
import { DiscardGuard } from './DiscardGuard';
import { FreeLimitChoice } from './FreeLimitChoice';

interface Props {
  year: number | undefined;
  onCreated: (groupId: string) => void;
}

export function NewGroupForm({ year, onCreated }: Props) {
  const { t } = useTranslation('groups');
  const { groups } = useServices();
  const attempt = useAttempt();
  const name = useNameDraft(attempt.reset);
  const [showId, setShowId] = useState(useShowToScore(year)?.id ?? '');
  const [title, setTitle] = useState('');
  const [titleError, setTitleError] = useState<ZodError>();
  const [hiddenBoard, setHiddenBoard] = useState(false);

  const { failure } = attempt;
  const titleRefusal = failure?.code === 'title_not_allowed' ? attempt.error : null;
  const titleField = useFocusOnError(titleError ?? titleRefusal);
  const isShownElsewhere = isAboutName(failure) || titleRefusal || failure?.openGroupId;

  function create() {
    const displayName = name.check();
    const parsedTitle = groupTitleSchema.nullable().safeParse(tidyLine(title) || null);
    setTitleError(parsedTitle.error);
    if (!displayName || !parsedTitle.success) return;
    attempt.run(
      () => groups.create({ showId, displayName, title: parsedTitle.data, hiddenBoard }),
      ({ group }) => onCreated(group.id),
    );
  }

  return (
    <Screen
      variant="form"
      header={<Header title={t('create.title')} />}
      footer={
        <TakeSeatButton
          label={t('create.submit')}
          consent={t('create.consent')}
          error={isShownElsewhere ? null : attempt.error}
          busy={attempt.busy}
          onPress={create}
        />
      }
    >
      <ShowPicker value={showId} onChange={setShowId} />
      <NameField draft={name} failure={failure} />
      <TextField
        ref={titleField}
        label={t('create.groupTitle')}
        error={
          titleError ? t('create.titleInvalid', { max: MAX_GROUP_TITLE_LENGTH }) : titleRefusal
        }
        counter={lineCounter(title, MAX_GROUP_TITLE_LENGTH)}
        value={title}
        onChangeText={typed => {
          setTitle(typed);
          setTitleError(undefined);
          attempt.reset();
        }}
        autoComplete="off"
        enterKeyHint="done"
      />
      <Panel rows>
        <SwitchRow
          icon="eye-off-outline"
          title={t('create.hiddenBoard')}
          subtitle={t('create.hiddenBoardHint')}
          value={hiddenBoard}
          onChange={setHiddenBoard}
        />
      </Panel>
      <Notice
        icon="clock-outline"
        message={t('create.idleRule', { hours: IDLE_HOURS_BEFORE_CLOSING })}
      />
      <TermsLinks />
      {failure?.openGroupId ? (
        <FreeLimitChoice
          openGroupId={failure.openGroupId}
          onLifted={create}
          onCancel={attempt.reset}
        />
      ) : null}
      <DiscardGuard hasText={title.trim() !== ''} />
    </Screen>
  );
}
