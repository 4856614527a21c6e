import { useExportAccountMutation } from '../../../api/accountApi';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { getErrorMessage } from '../../../i18n/errorMessages';

const FILE_NAME = 'same-moon-data.json';

/** `downloadData` hands everything that the server holds on the member to the share sheet. */
const useDataDownload = () => {
  const { shareFile } = useServices();
  const showToast = useToast();
  const [exportAccount, { isLoading }] = useExportAccountMutation();

  const downloadData = async () => {
    try {
      const text = JSON.stringify(await exportAccount().unwrap(), null, 2);
      await shareFile({ name: FILE_NAME, mimeType: 'application/json', text });
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  };

  return { downloadData, isDownloading: isLoading };
};

export default useDataDownload;
