import { useMemo, useState } from 'react';

import { countDistricts } from '../../features/location/districts';
import { LocationRow } from '../../features/location/LocationRow';
import { LocationSheet } from '../../features/location/LocationSheet';

/** Offers the location permission, and the districts of `terminals` as the alternative. */
export function DistrictFilter({ terminals, district, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const districts = useMemo(
    () => countDistricts(terminals.map((terminal) => terminal.district)),
    [terminals],
  );
  return (
    <>
      <LocationRow
        district={district}
        onPress={() => setIsSheetVisible(true)}
        onClearDistrict={() => onChange(null)}
      />
      <LocationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        districts={districts}
        district={district}
        onDistrictChange={onChange}
      />
    </>
  );
}
