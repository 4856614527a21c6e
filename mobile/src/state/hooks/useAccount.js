import { useSelector } from 'react-redux';

import { selectAccount } from '../../api/accountApi';

/** @returns {import('../../api/generated/schema').Account} Undefined until it is first loaded. */
const useAccount = () => useSelector(selectAccount);

export default useAccount;
