import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdateCardSwitches } from '../../services/card';

/** `name` is the card's field. The switch moves at once, and moves back if the request fails. */
export function PaymentSwitchRow({ card, name, icon }) {
  const { t } = useTranslation('card');
  const showErrorToast = useErrorToast();
  const isOnline = useIsOnline();
  const update = useUpdateCardSwitches();
  const isOn = update.isPending ? update.variables[name] : card[name];

  async function saveSwitch(isEnabled) {
    // Two requests in flight could arrive in either order.
    if (update.isPending) return;
    try {
      await update.mutateAsync({ [name]: isEnabled });
    } catch (error) {
      showErrorToast(t('common:states.notSaved'), error);
    }
  }

  return (
    <SwitchRow
      icon={icon}
      title={t(`switches.${name}.title`)}
      subtitle={isOn ? null : t(`switches.${name}.off`)}
      isOn={isOn}
      isDisabled={!isOnline}
      onChange={saveSwitch}
    />
  );
}
