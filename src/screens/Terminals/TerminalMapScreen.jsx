import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView, RowGroup, Screen, Skeleton } from '../../components';
import { ClusterMap, FLOATING_STYLE } from '../../features/map/ClusterMap';
import { TerminalRow } from './TerminalRow';
import { useNearestTerminals } from './useNearestTerminals';

const describeTerminal = (terminal) => ({ label: terminal.name, icon: Banknote });

/** The params `district` and `terminalId` may be null. They filter the map and select a marker. */
export function TerminalMapScreen({ route }) {
  const { t } = useTranslation('terminals');
  const { district, terminalId } = route.params;
  const { query, terminals, position } = useNearestTerminals(district);
  const [selectedId, setSelectedId] = useState(terminalId);
  const selectedTerminal = terminals.find(({ id }) => id === selectedId);

  return (
    <Screen title={district ?? t('list.title')} isScrollable={false}>
      <QueryView query={query} skeleton={<Skeleton height="100%" radius={0} />}>
        {() => (
          <ClusterMap
            points={terminals}
            position={position}
            selectedId={selectedId}
            onSelect={setSelectedId}
            describePoint={describeTerminal}
          >
            {selectedTerminal && (
              <View className="rounded-panel border border-border" style={FLOATING_STYLE}>
                <RowGroup>
                  <TerminalRow terminal={selectedTerminal} />
                </RowGroup>
              </View>
            )}
          </ClusterMap>
        )}
      </QueryView>
    </Screen>
  );
}
