import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { Remark } from '../../context/purchases/shop';
import { useOpenPage } from '../account/useOpenPage';

const GOOD_NEWS: Remark[] = ['restored', 'restoredElsewhere', 'stillPending', 'stillConfirming'];

/** How Buy or Restore went. */
export function RemarkNotice({ remark }: { remark: Remark }) {
  const { t } = useTranslation('store');
  const openPage = useOpenPage();
  const contact = { label: t('contact'), onPress: () => openPage('contact') };
  return (
    <Notice
      message={t(`remark.${remark}`)}
      tone={GOOD_NEWS.includes(remark) ? 'success' : 'error'}
      action={remark === 'invalid' ? contact : undefined}
    />
  );
}
