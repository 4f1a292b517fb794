import { PartnerMapScreen } from './PartnerMapScreen';
import { PartnerScreen } from './PartnerScreen';
import { PartnersScreen } from './PartnersScreen';

export const partnersRoutes = {
  Partners: PartnersScreen,
  Partner: PartnerScreen,
  PartnerMap: PartnerMapScreen,
};
