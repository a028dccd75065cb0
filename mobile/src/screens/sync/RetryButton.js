import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button, showError, showToast } from '../../components';
import { useRetryAllSyncJobs } from '../../hooks/queries/useSync';

/** Retries the failures that match `filter`. Other props go to the Button. */
export function RetryButton({ filter, ...buttonProps }) {
  const { t } = useTranslation();
  const retry = useRetryAllSyncJobs();
  async function retryJobs() {
    // The refetch can unmount this button first, which would drop the callbacks of `mutate`.
    try {
      const { retriedCount } = await retry.mutateAsync(filter);
      showToast(retriedCount > 0 ? t('sync.retried', { count: retriedCount }) : t('sync.nothingToRetry'));
    } catch (error) {
      showError(error);
    }
  }
  return <Button icon={RotateCwIcon} isLoading={retry.isPending} onPress={retryJobs} {...buttonProps} />;
}
