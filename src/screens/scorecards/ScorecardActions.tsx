import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_SCORECARD_TITLE_LENGTH,
  scorecardTitleSchema,
} from '../../../domain/scorecards/schemas';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextSheet } from '../../components/forms/TextSheet';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../context/hooks';
import type { CardRef } from '../../context/scorecards/scorecards';

interface Props {
  card: CardRef;
  title: string;
  canShare: boolean;
}

export function ScorecardActions({ card, title, canShare }: Props) {
  const { t } = useTranslation(['scorecards', 'common']);
  const navigation = useNavigation();
  const { scorecards, toasts } = useServices();
  const [open, setOpen] = useState<'rename' | 'delete' | null>(null);
  const close = () => setOpen(null);

  async function remove() {
    close();
    if (await scorecards.remove(card.id)) toasts.show(t('delete.done'));
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        color="quiet"
        label={t('list.rename', { title })}
        onPress={() => setOpen('rename')}
      />
      <IconButton
        icon="trash-can-outline"
        color="quiet"
        label={t('list.delete', { title })}
        onPress={() => setOpen('delete')}
      />
      <IconButton
        icon="share-variant"
        color="mine"
        label={t('list.share', { title })}
        disabled={!canShare}
        onPress={() => navigation.navigate('ShareScorecard', { id: card.id })}
      />
      {open === 'rename' && (
        <TextSheet
          title={t('rename.title')}
          field={{ label: t('rename.label'), enterKeyHint: 'done' }}
          initialText={title}
          schema={scorecardTitleSchema}
          maxLength={MAX_SCORECARD_TITLE_LENGTH}
          onSave={async text =>
            (await scorecards.rename(card, text)) ? null : { code: 'storage' }
          }
          onClose={close}
        />
      )}
      <ConfirmDialog
        visible={open === 'delete'}
        destructive
        title={t('delete.title')}
        message={t('delete.message', { title })}
        confirmLabel={t('common:delete')}
        onConfirm={() => void remove()}
        onCancel={close}
      />
    </>
  );
}
