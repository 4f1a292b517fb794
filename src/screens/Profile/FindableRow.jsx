import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useTranslation } from 'react-i18next';

import { ListRow, SwitchRow } from '../../components';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile, useSetFindable } from '../../services/profile';

export function FindableRow() {
  const { t } = useTranslation('profile');
  const showErrorToast = useErrorToast();
  const isOnline = useIsOnline();
  const profile = useProfile();
  const setFindable = useSetFindable();
  const rowProps = { icon: UserRoundSearch, title: t('findable.title') };

  // A switch that shows "off" for an unknown value would misstate a privacy setting.
  if (!profile.data) {
    const canRetry = profile.isError && !profile.isFetching;
    return (
      <ListRow
        {...rowProps}
        subtitle={t(canRetry ? 'findable.loadFailed' : 'findable.description')}
        trailing={null}
        isDisabled={!canRetry}
        onPress={profile.refetch}
      />
    );
  }

  function changeFindable(findable) {
    if (setFindable.isPending) return;
    setFindable.mutate(findable, {
      onError: (error) => showErrorToast(t('common:states.notSaved'), error),
    });
  }

  return (
    <SwitchRow
      {...rowProps}
      subtitle={t('findable.description')}
      isOn={setFindable.isPending ? setFindable.variables : profile.data.findable}
      isDisabled={!isOnline}
      onChange={changeFindable}
    />
  );
}
