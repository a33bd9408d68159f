import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodError } from 'zod';
import { displayNameSchema, MAX_NAME_LENGTH } from '../../../domain/text';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useSession } from '../../context/hooks';
import type { Failure } from '../../types/failure';
import { lineCounter } from './lineCounter';
import { useFocusOnError } from './useFocusOnError';

export function isAboutName(failure: Failure | null): boolean {
  return failure?.code === 'name_taken' || failure?.code === 'name_not_allowed';
}

/** The state of a `NameField`. `onEdit` is the moment to forget what the server said of it. */
export function useNameDraft(onEdit: () => void) {
  const [text, setText] = useState(useSession(session => session.profile?.displayName ?? ''));
  const [error, setError] = useState<ZodError>();
  return {
    text,
    error,
    change(next: string) {
      setText(next);
      setError(undefined);
      onEdit();
    },
    /** The tidied name. If there is none, the field says why. */
    check(): string | undefined {
      const parsed = displayNameSchema.safeParse(text);
      setError(parsed.error);
      return parsed.data;
    },
  };
}

interface Props {
  draft: ReturnType<typeof useNameDraft>;
  /** The form's last failure. It is shown here only if it concerns the name. */
  failure: Failure | null;
  onSubmit?: () => void;
}

export function NameField({ draft, failure, onSubmit }: Props) {
  const { t } = useTranslation(['groups', 'errors']);
  const refusal = failure && isAboutName(failure) ? t(`errors:${failure.code}`) : null;
  const field = useFocusOnError(draft.error ?? refusal);
  const suggestion = failure?.suggestion;
  return (
    <>
      <TextField
        ref={field}
        label={t('name.label')}
        error={draft.error ? t('name.invalid', { max: MAX_NAME_LENGTH }) : refusal}
        counter={lineCounter(draft.text, MAX_NAME_LENGTH)}
        value={draft.text}
        onChangeText={draft.change}
        onSubmitEditing={onSubmit}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint={onSubmit ? 'go' : 'done'}
      />
      {suggestion ? (
        <Button
          label={t('name.useSuggestion', { name: suggestion })}
          variant="secondary"
          compact
          onPress={() => draft.change(suggestion)}
        />
      ) : null}
    </>
  );
}
