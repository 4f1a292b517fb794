import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../../services/account';
import { ApprovalSheet } from '../approval/ApprovalSheet';
import { useCardFreeze } from './useCardFreeze';

export function FreezeCardRow() {
  const { t } = useTranslation('card');
  const card = useAccount().data?.card;
  const isOnline = useIsOnline();
  const { isFrozen, isFreezing, toggleFreeze, approvalProps } = useCardFreeze(card);
  return (
    <>
      <SwitchRow
        icon={Snowflake}
        iconTone={isFrozen ? 'info' : undefined}
        title={t('freeze.row')}
        subtitle={isFrozen ? t('freeze.rowFrozen') : null}
        isOn={isFrozen}
        isDisabled={!card || !isOnline || isFreezing}
        onChange={toggleFreeze}
      />
      <ApprovalSheet {...approvalProps} />
    </>
  );
}
