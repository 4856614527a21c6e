import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteMatchMutation } from '../../../api/conversationsApi';
import { useConfirm } from '../../../context/DialogContext';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';
import useSafetyActions from '../../safety/hooks/useSafetyActions';
import useShowMatches from './useShowMatches';

/** @param {import('../../../api/generated/schema').PublicProfile} profile */
const useMatchActions = (matchId, profile) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const awaitRequest = useRequestFeedback();
  const showMatches = useShowMatches();
  const { blockMember, reportMember } = useSafetyActions();
  const [deleteMatch] = useDeleteMatchMutation();
  const { userId, name } = profile;

  return {
    showProfile: () => navigation.navigate('ProfileDetail', { userId }),

    reportPartner: async () => {
      if (await reportMember({ userId, name, context: 'chat' })) showMatches();
    },

    blockPartner: async () => {
      if (await blockMember({ userId, name })) showMatches();
    },

    unmatchPartner: async () => {
      const isConfirmed = await confirm({
        icon: 'heart-dislike',
        title: t('chat.unmatchTitle', { name }),
        message: t('chat.unmatchMessage'),
        confirmLabel: t('chat.unmatch'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      if (await awaitRequest(deleteMatch({ matchId }))) showMatches();
    },
  };
};

export default useMatchActions;
