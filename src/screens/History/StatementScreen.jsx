import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  DetailList,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  SkeletonRows,
  Text,
} from '../../components';
import { useShareDocument } from '../../features/documents/useShareDocument';
import {
  useStatementDocument,
  useStatementTotals,
} from '../../features/documents/useStatementDocument';
import { useFormat } from '../../hooks/useFormat';
import { useStatement } from '../../services/transactions';
import { MonthChip } from './MonthChip';
import { useAccountMonths } from './months';

function StatementPreview({ statement }) {
  const { t } = useTranslation('history');
  const { formatDate } = useFormat();
  const listTotals = useStatementTotals();
  return (
    <>
      <RowGroup>
        <ListRow
          icon={FileText}
          iconTone="accent"
          title={`${formatDate(statement.start_date, 'd')}–${formatDate(statement.end_date, 'd MMMM yyyy')}`}
          subtitle={t('statement.rowCount', { count: statement.rows.length })}
        />
      </RowGroup>
      <DetailList rows={listTotals(statement)} />
      <Text variant="small" tone="muted" className="px-1">
        {t('statement.hint')}
      </Text>
    </>
  );
}

export function StatementScreen({ navigation, route }) {
  const { t } = useTranslation('history');
  const { month } = route.params;
  const months = useAccountMonths();
  const query = useStatement(month);
  const { shareDocument, isSharing } = useShareDocument(useStatementDocument(query.data));

  return (
    <Screen
      title={t('statement.title')}
      footer={
        query.data && (
          <Button
            label={t('statement.share')}
            icon={Share}
            isLoading={isSharing}
            onPress={shareDocument}
          />
        )
      }
    >
      <View className="flex-row">
        <MonthChip
          months={months}
          value={month}
          onSelect={(value) => navigation.setParams({ month: value })}
        />
      </View>
      <QueryView query={query} skeleton={<SkeletonRows count={4} />}>
        {(statement) => <StatementPreview statement={statement} />}
      </QueryView>
    </Screen>
  );
}
