import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { SavedCardsSection } from '../../features/savedCards/SavedCardsSection';
import { SavedPayeesSection } from './SavedPayeesSection';

export function SavedItemsScreen() {
  const { t } = useTranslation('profile');
  return (
    <Screen title={t('saved.title')}>
      <SavedCardsSection />
      <SavedPayeesSection />
    </Screen>
  );
}
