import BookUser from 'lucide-react-native/icons/book-user';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '../../components';

const ICONS = { id_front: IdCard, id_back: CreditCard, passport: BookUser, selfie: ScanFace };

export function PhotoRow({ photo, onPress }) {
  const { t } = useTranslation('kyc');
  const rowProps = { title: t(`photos.${photo.kind}.title`), icon: ICONS[photo.kind], onPress };

  if (photo.is_uploaded) {
    return (
      <ListRow
        {...rowProps}
        iconTone="accent"
        subtitle={t('checklist.added')}
        trailing={<Icon icon={CircleCheck} tone="accent" size={24} />}
      />
    );
  }
  if (photo.was_rejected) {
    return <ListRow {...rowProps} iconTone="danger" subtitle={t('checklist.rejected')} />;
  }
  return <ListRow {...rowProps} subtitle={t(`photos.${photo.kind}.hint`)} />;
}
