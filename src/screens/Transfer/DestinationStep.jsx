import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice, Screen, ScreenHeader, SegmentedControl } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CardMode } from './CardMode';
import { NameMode } from './NameMode';
import { PhoneMode } from './PhoneMode';
import { useCardForm } from './useCardForm';
import { usePhoneForm } from './usePhoneForm';

const MODES = ['phone', 'name', 'card'];

/** Each mode's input is held here, so that switching modes keeps it. */
export function DestinationStep({ initialMode, error, onSelect }) {
  const { t } = useTranslation('transfer');
  const isOnline = useIsOnline();
  const [mode, setMode] = useState(initialMode);
  const [name, setName] = useState('');
  const phoneForm = usePhoneForm(onSelect);
  const cardForm = useCardForm(onSelect);

  const header = (
    <>
      <ScreenHeader title={t('title')} />
      <View className="px-4 pb-3">
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </View>
    </>
  );
  const form = { phone: phoneForm, card: cardForm }[mode];
  const footer = form && (
    <Button
      label={t('common:actions.continue')}
      isLoading={form.isSubmitting}
      isDisabled={!isOnline || form.isRefused}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ErrorNotice error={error} />
      {mode === 'phone' && (
        <PhoneMode form={phoneForm} onSelect={onSelect} onPayCard={() => setMode('card')} />
      )}
      {mode === 'name' && (
        <NameMode
          name={name}
          onChangeName={setName}
          onSelect={onSelect}
          onUsePhone={() => setMode('phone')}
        />
      )}
      {mode === 'card' && <CardMode form={cardForm} onSelect={onSelect} />}
    </Screen>
  );
}
