import { useServices } from '../contexts/ServicesContext';
import { useReportFailure } from './useReportFailure';

export function useOpenUrl() {
  const { links } = useServices();
  const reportFailure = useReportFailure();
  return (url) => reportFailure(links.openUrl(url), 'Couldn’t open Instagram or a browser.');
}
