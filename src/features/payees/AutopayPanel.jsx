import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, ListRow, QuestionSheet, RowGroup, SwitchRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePauseAutopay, useRemoveAutopay } from '../../services/payees';
import { AutopayOutcomeRow } from './AutopayOutcomeRow';
import { AutopaySheet } from './AutopaySheet';

/** The schedule of a utility bill or a saved mobile number: its switch, next date and outcome. */
export function AutopayPanel({ payee, suggestedAmountMinor, isInitiallyEditing = false }) {
  const { t } = useTranslation('payees');
  const { formatMoney, formatDay, formatTime } = useFormat();
  const isOnline = useIsOnline();
  const pauseAutopay = usePauseAutopay();
  const removeAutopay = useRemoveAutopay();
  const [openSheet, setOpenSheet] = useState(isInitiallyEditing ? 'edit' : null);
  const closeSheet = () => setOpenSheet(null);
  const kind = payee.category === 'mobile' ? 'mobile' : 'bill';
  const hasSchedule = payee.autopay_day !== null;
  const nextRunAt = payee.autopay_next_run_at;
  const offSubtitle = t(hasSchedule ? 'autopay.paused' : `autopay.${kind}.invitation`);

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={CalendarSync}
          iconTone={payee.autopay ? 'accent' : 'text'}
          title={t(`autopay.${kind}.title`)}
          subtitle={
            nextRunAt
              ? t('autopay.next', { date: formatDay(nextRunAt), time: formatTime(nextRunAt) })
              : offSubtitle
          }
          isOn={payee.autopay}
          isDisabled={!isOnline || pauseAutopay.isPending}
          onChange={(isOn) => (isOn ? setOpenSheet('edit') : pauseAutopay.mutate(payee.id))}
        />
        {hasSchedule && (
          <ListRow
            icon={CalendarClock}
            title={t(`autopay.${kind}.summary`, {
              day: payee.autopay_day,
              amount: formatMoney(payee.autopay_max_minor, { isCompact: true }),
            })}
            subtitle={t('autopay.edit')}
            isDisabled={!isOnline}
            onPress={() => setOpenSheet('edit')}
          />
        )}
        {payee.last_autopay && <AutopayOutcomeRow run={payee.last_autopay} />}
        {hasSchedule && (
          <ListRow
            icon={CalendarX}
            title={t('autopay.remove')}
            trailing={null}
            isDisabled={!isOnline}
            onPress={() => setOpenSheet('remove')}
          />
        )}
      </RowGroup>
      <ErrorNotice error={pauseAutopay.error} />
      <AutopaySheet
        payee={payee}
        kind={kind}
        suggestedAmountMinor={suggestedAmountMinor}
        isVisible={openSheet === 'edit'}
        onClose={closeSheet}
      />
      <QuestionSheet
        isVisible={openSheet === 'remove'}
        title={t('autopay.removeTitle')}
        description={t('autopay.removeDescription', { nickname: payee.nickname })}
        confirmLabel={t('autopay.removeConfirm')}
        isDestructive
        isLoading={removeAutopay.isPending}
        error={removeAutopay.error}
        onConfirm={() => removeAutopay.mutate(payee.id, { onSuccess: closeSheet })}
        onClose={closeSheet}
        onHidden={removeAutopay.reset}
      />
    </>
  );
}
