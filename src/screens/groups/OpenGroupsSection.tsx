import { useTranslation } from 'react-i18next';
import { useGroupList } from '../../context/groups/hooks';
import { GroupRows } from './GroupRows';

/** Draws nothing while the user is in no open group. */
export function OpenGroupsSection() {
  const { t } = useTranslation('groups');
  return <GroupRows title={t('list.open')} groups={useGroupList().open} />;
}
