import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { visibleCharacters } from '../../../domain/text';
import type { Failure } from '../../types/failure';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { useModalAutoFocus } from './useModalAutoFocus';

interface Props {
  title: string;
  subtitle?: string;
  field: ComponentProps<typeof TextField>;
  initialText: string;
  schema: ZodType<string>;
  maxLength: number;
  /** Given the tidied text. A failure is shown beside the field, and the sheet stays open. */
  onSave: (text: string) => Promise<Failure | null>;
  onClose: () => void;
}

/** Edits one text. Mount it to open it. It asks before dropping what was typed. */
export function TextSheet(props: Props) {
  const { title, subtitle, field, initialText, schema, maxLength, onSave, onClose } = props;
  const { t } = useTranslation(['common', 'errors']);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const autoFocusProps = useModalAutoFocus();
  const length = visibleCharacters(text.trim()).length;

  async function save() {
    if (isSaving) return;
    const parsed = schema.safeParse(text);
    if (!parsed.success) return setError(t('edit.empty'));
    if (parsed.data === initialText) return onClose();
    setIsSaving(true);
    const failure = await onSave(parsed.data);
    setIsSaving(false);
    if (failure) setError(t(`errors:${failure.code}`));
    else onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      subtitle={subtitle}
      onClose={text === initialText ? onClose : () => setIsAsking(true)}
      footer={<Button label={t('save')} busy={isSaving} onPress={() => void save()} />}
    >
      <TextField
        {...autoFocusProps}
        selectTextOnFocus={!field.multiline}
        onSubmitEditing={field.multiline ? undefined : () => void save()}
        {...field}
        value={text}
        counter={{ length, max: maxLength }}
        error={length > maxLength ? t('edit.tooLong', { max: maxLength }) : error}
        onChangeText={typed => {
          setText(typed);
          setError(null);
        }}
      />
      <ConfirmDialog
        visible={isAsking}
        destructive
        title={t('edit.discardTitle')}
        confirmLabel={t('edit.discard')}
        cancelLabel={t('edit.keep')}
        onConfirm={onClose}
        onCancel={() => setIsAsking(false)}
      />
    </Sheet>
  );
}
