import { useTranslation } from 'react-i18next';
import { useGroupList } from '../../context/groups/hooks';
import { GroupRows } from './GroupRows';
import { LateScoreNotices } from './LateScoreNotices';

/** Draws nothing while the user has no open group, and no score that came too late. */
export function OpenGroupsSection() {
  const { t } = useTranslation('groups');
  const { open } = useGroupList();
  return (
    <>
      <LateScoreNotices />
      <GroupRows title={t('list.open')} groups={open} />
    </>
  );
}
