import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView, Screen, Skeleton } from '../../components';
import { useBillers } from '../../services/billers';
import { useMobileNumbers } from '../../services/mobile';
import { MobileTopUpForm } from './MobileTopUpForm';

/** Params: `repeat`, a transaction to pay again, or `phone`, a number to start with. */
export function MobileTopUpScreen({ route }) {
  const { t } = useTranslation('mobile');
  const { repeat, phone = repeat?.destination } = route.params ?? {};
  const numbersQuery = useMobileNumbers();
  const billersQuery = useBillers();
  const missingQuery = [numbersQuery, billersQuery].find((query) => query.data === undefined);

  if (missingQuery) {
    return (
      <Screen title={t('title')}>
        <QueryView query={missingQuery} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  return (
    <MobileTopUpForm
      key={phone}
      numbers={numbersQuery.data}
      operators={billersQuery.data.filter((biller) => biller.category === 'mobile')}
      initialPhone={phone ?? numbersQuery.data[0].phone}
      initialAmountMinor={repeat?.amount_minor}
    />
  );
}

function FormSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} className="gap-8">
      <View className="flex-row justify-around pt-1">
        {Array.from({ length: 5 }, (_, index) => (
          <Skeleton key={index} width={50} height={50} radius={25} />
        ))}
      </View>
      <Skeleton height={60} radius={16} />
      <View className="items-center">
        <Skeleton width={140} height={56} />
      </View>
      <Skeleton height={44} radius={22} />
      <Skeleton height={216} />
    </View>
  );
}
