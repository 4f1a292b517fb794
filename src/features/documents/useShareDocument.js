import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useAdapters } from '../../context/AdaptersContext';

/** Opens the share sheet with the PDF of `buildDocument()`: `{ html, title, fileName }`. */
export function useShareDocument(buildDocument) {
  const { t } = useTranslation('receipt');
  const { documents } = useAdapters();
  const { mutate, isPending } = useMutation({
    mutationFn: () => documents.sharePdf(buildDocument()),
    onError: () =>
      showToast({
        kind: 'warning',
        title: t('pdf.errorTitle'),
        description: t('pdf.errorDescription'),
      }),
  });
  return { shareDocument: mutate, isSharing: isPending };
}
