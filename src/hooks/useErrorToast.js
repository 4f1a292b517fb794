import { showToast } from '../components';
import { useErrorText } from './useErrorText';

/** Returns a function that shows `title` above the text of an `ApiError`. */
export function useErrorToast() {
  const getErrorText = useErrorText();
  return (title, error) => showToast({ kind: 'warning', title, description: getErrorText(error) });
}
