import { CloseAccountScreen } from './CloseAccountScreen';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';
import { SavedItemsScreen } from './SavedItemsScreen';

export const profileRoutes = {
  CloseAccount: CloseAccountScreen,
  PersonalDetails: PersonalDetailsScreen,
  SavedItems: SavedItemsScreen,
};
