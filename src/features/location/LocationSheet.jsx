import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconTile, Notice, Sheet, Text } from '../../components';
import { DistrictList } from './DistrictList';
import { useLocation } from './useLocation';

function Explanation() {
  const { t } = useTranslation('location');
  return (
    <View className="items-center gap-2 px-2 pt-2">
      <IconTile icon={Navigation} tone="info" size={76} />
      <Text role="heading" variant="subtitle" className="mt-2 text-center">
        {t('prompt')}
      </Text>
      <Text tone="muted" className="text-center">
        {t('explanation')}
      </Text>
    </View>
  );
}

/** Says why there is no position, and offers the remedy. */
function StatusNotice({ onRequestAccess }) {
  const { t } = useTranslation('location');
  const { status, refresh, openSettings } = useLocation();
  const action = {
    undetermined: { actionLabel: t('allowShort'), onAction: onRequestAccess },
    denied: { actionLabel: t('allowShort'), onAction: onRequestAccess },
    blocked: { actionLabel: t('common:actions.openSettings'), onAction: openSettings },
    off: { actionLabel: t('common:actions.retry'), onAction: refresh },
    unavailable: { actionLabel: t('common:actions.retry'), onAction: refresh },
  }[status];
  return action ? <Notice icon={MapPinOff} message={t(`notices.${status}`)} {...action} /> : null;
}

/**
 * Explains the location permission before the system asks for it, and offers `districts` when the
 * user prefers them or there is no position. Granting the permission clears the district.
 */
export function LocationSheet({ isVisible, onClose, districts, district, onDistrictChange }) {
  const { t } = useTranslation('location');
  const { status, requestAccess } = useLocation();
  const [step, setStep] = useState(null);
  const firstStep = status === 'undetermined' && !district ? 'explanation' : 'districts';
  const isExplaining = (step ?? firstStep) === 'explanation';

  function selectDistrict(name) {
    // Keeps the content still while the sheet slides away.
    setStep(step ?? firstStep);
    onClose();
    onDistrictChange(name);
  }

  async function handleRequestAccess() {
    setStep(step ?? firstStep);
    if ((await requestAccess()) === 'granted') selectDistrict(null);
    else setStep('districts');
  }

  const explanationFooter = (
    <>
      <Button label={t('allow')} onPress={handleRequestAccess} />
      <Button label={t('pickDistrict')} variant="secondary" onPress={() => setStep('districts')} />
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setStep(null)}
      title={isExplaining ? undefined : t('pickDistrict')}
      footer={isExplaining && explanationFooter}
      isScrollable={isExplaining}
    >
      {isExplaining ? (
        <Explanation />
      ) : (
        <DistrictList
          districts={districts}
          district={district}
          onSelect={selectDistrict}
          notice={<StatusNotice onRequestAccess={handleRequestAccess} />}
        />
      )}
    </Sheet>
  );
}
