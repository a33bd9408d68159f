import { useTranslation } from 'react-i18next';
import { displayNameSchema, MAX_NAME_LENGTH } from '../../../../../domain/text';
import { TextSheet } from '../../../../components/forms/TextSheet';
import type { MemberDialogProps } from '../types';

export function RenameSheet({ room, member, onClose }: MemberDialogProps) {
  const { t } = useTranslation('groups');
  return (
    <TextSheet
      title={t('own.rename')}
      field={{ label: t('name.label'), hint: t('name.hint'), autoCapitalize: 'words' }}
      initialText={member.displayName}
      schema={displayNameSchema}
      maxLength={MAX_NAME_LENGTH}
      onSave={async name => {
        const result = await room.rename(name);
        return result.ok ? null : result.failure;
      }}
      onClose={onClose}
    />
  );
}
