import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, GroupLabel, ListRow, QueryView, RowGroup, Screen, Text } from '../../components';
import { ApprovalSheet } from '../../features/approval/ApprovalSheet';
import { useSession } from '../../features/session/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCloseAccount, useClosurePreview } from '../../services/profile';
import { ClosureBlockers } from './ClosureBlockers';
import { ForfeitedBonuses } from './ForfeitedBonuses';

const EFFECT_ICONS = {
  card: CreditCard,
  schedules: CalendarOff,
  data: Eraser,
  records: ReceiptText,
};

function ClosureEffects() {
  const { t } = useTranslation('profile');
  return (
    <>
      <GroupLabel>{t('closure.effectsTitle')}</GroupLabel>
      <RowGroup>
        {Object.entries(EFFECT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`closure.effects.${name}.title`)}
            subtitle={t(`closure.effects.${name}.description`)}
            numberOfLines={0}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function CloseAccountScreen() {
  const { t } = useTranslation('profile');
  const { refreshSession } = useSession();
  const isOnline = useIsOnline();
  const query = useClosurePreview();
  const closeAccount = useCloseAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isBlocked = query.data?.blockers.length > 0;

  async function handleApprove(approval) {
    await closeAccount(approval);
    // The server has revoked the session, so its answer signs the app out.
    await refreshSession();
  }

  const footer = query.data && (
    <>
      {isBlocked && (
        <Text variant="small" tone="muted" className="text-center">
          {t('closure.blockedHint')}
        </Text>
      )}
      <Button
        label={t('closure.title')}
        variant="danger"
        isDisabled={isBlocked || !isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
    </>
  );

  return (
    <Screen title={t('closure.title')} footer={footer}>
      <QueryView query={query}>
        {(preview) => (
          <>
            {isBlocked && <ClosureBlockers preview={preview} />}
            <ForfeitedBonuses preview={preview} />
            <ClosureEffects />
            <ApprovalSheet
              isVisible={isSheetVisible}
              title={t('closure.confirmTitle')}
              confirmLabel={t('closure.confirm')}
              confirmVariant="danger"
              isConfirmDisabled={isBlocked}
              onApprove={handleApprove}
              onClose={() => setIsSheetVisible(false)}
            >
              <Text tone="muted" className="px-2 text-center">
                {t('closure.confirmDescription')}
              </Text>
              <ForfeitedBonuses preview={preview} />
            </ApprovalSheet>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
