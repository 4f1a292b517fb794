import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Badge, Icon, ListRow, MerchantAvatar, RowGroup } from '../../components';
import { FLOATING_STYLE } from '../../features/map/ClusterMap';
import { usePartnerTexts } from '../../features/partners/usePartnerTexts';
import { useFormat } from '../../hooks/useFormat';
import { BranchRow } from './BranchRow';

/** The branch that is selected on the map. */
export function BranchCard({ partner, branch, onPress }) {
  const { formatRate } = useFormat();
  const { getCategoryName } = usePartnerTexts();
  return (
    <View testID="branch-card" className="rounded-panel" style={FLOATING_STYLE}>
      <RowGroup>
        <ListRow
          leading={<MerchantAvatar name={partner.name} />}
          title={partner.name}
          subtitle={getCategoryName(partner.category)}
          trailing={
            <>
              <Badge label={formatRate(partner.rateBp)} />
              <Icon icon={ChevronRight} tone="muted" size={20} />
            </>
          }
          onPress={onPress}
        />
        <BranchRow branch={branch} />
      </RowGroup>
    </View>
  );
}
