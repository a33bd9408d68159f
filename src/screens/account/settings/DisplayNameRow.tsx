import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { displayNameSchema, MAX_NAME_LENGTH } from '../../../../domain/text';
import { TextSheet } from '../../../components/forms/TextSheet';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../context/hooks';

export function DisplayNameRow({ name }: { name: string | null }) {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const [isEditing, setIsEditing] = useState(false);

  async function save(displayName: string) {
    const result = await session.changeProfile({ displayName });
    return result.ok ? null : result.failure;
  }

  return (
    <>
      <ListRow
        icon="account-outline"
        title={t('settings.displayName')}
        subtitle={name ?? t('settings.noName')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextSheet
          title={t('settings.displayName')}
          field={{
            label: t('settings.yourName'),
            hint: t('settings.displayNameHint'),
            autoCapitalize: 'words',
            autoComplete: 'given-name',
            enterKeyHint: 'done',
          }}
          initialText={name ?? ''}
          schema={displayNameSchema}
          maxLength={MAX_NAME_LENGTH}
          onSave={save}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
