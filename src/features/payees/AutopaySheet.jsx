import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { DayPicker, Text, TextField } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useSetAutopay } from '../../services/payees';
import { formatDate } from '../../utils/dates';
import { CURRENCY_SIGN, parseAmount, toAmountText } from '../../utils/money';
import { ApprovalSheet } from '../approval/ApprovalSheet';
import { buildAutopaySchema } from './payeeSchemas';

const LAST_DAY = 28;

const getSuggestedDay = () => Math.min(Number(formatDate(Date.now(), 'd')), LAST_DAY);

/** Sets a bill's autopay or a monthly top-up. `kind` is 'bill' or 'mobile'. */
export function AutopaySheet({ payee, kind, suggestedAmountMinor, isVisible, onClose }) {
  const { t } = useTranslation('payees');
  const { formatMoney } = useFormat();
  const setAutopay = useSetAutopay();
  const initialAmountMinor = payee.autopay_max_minor ?? suggestedAmountMinor;
  const form = useFormik({
    initialValues: {
      day: payee.autopay_day ?? getSuggestedDay(),
      amountText: initialAmountMinor ? toAmountText(initialAmountMinor) : '',
    },
    validationSchema: buildAutopaySchema(payee.biller),
    validateOnMount: true,
    enableReinitialize: true,
  });
  const { day, amountText } = form.values;
  const amountMinor = parseAmount(amountText);
  const formatCompactMoney = (minor) => formatMoney(minor, { isCompact: true });
  const amountProblem =
    form.errors.amountText &&
    t(form.errors.amountText, {
      minimum: formatCompactMoney(payee.biller.min_amount_minor),
      maximum: formatCompactMoney(payee.biller.max_amount_minor),
    });

  async function saveAutopay(approval) {
    await setAutopay({ payeeId: payee.id, day, max_minor: amountMinor, approval });
    onClose();
  }

  return (
    <ApprovalSheet
      isVisible={isVisible}
      title={t(`autopay.${kind}.title`)}
      description={`${payee.nickname} · ${t(`autopay.${kind}.summary`, { day, amount: formatCompactMoney(amountMinor ?? 0) })}`}
      confirmLabel={t(payee.autopay ? 'common:actions.save' : 'autopay.turnOn')}
      isConfirmDisabled={!form.isValid}
      onApprove={saveAutopay}
      onClose={onClose}
      onHidden={() => form.setValues(form.initialValues)}
    >
      <TextField
        label={t(`autopay.${kind}.amountLabel`, { currency: CURRENCY_SIGN })}
        value={amountText}
        onChangeText={(text) => form.setFieldValue('amountText', text)}
        error={amountText ? amountProblem : undefined}
        hint={amountText ? undefined : amountProblem}
        keyboardType="decimal-pad"
        returnKeyType="done"
        maxLength={12}
      />
      <DayPicker
        label={t('autopay.dayLabel')}
        value={day}
        onChange={(value) => form.setFieldValue('day', value)}
      />
      <Text variant="small" tone="muted" className="px-2">
        {t(`autopay.${kind}.explanation`)}
      </Text>
    </ApprovalSheet>
  );
}
