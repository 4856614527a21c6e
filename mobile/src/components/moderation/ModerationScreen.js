import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import Chip from '../layout/Chip';
import useIsCompactLayout from '../layout/hooks/useIsCompactLayout';
import OnlineScreen from '../layout/OnlineScreen';
import PendingPhotoCard from './components/PendingPhotoCard';
import PendingVerificationCard from './components/PendingVerificationCard';
import QueueList from './components/QueueList';
import ReportRow from './components/ReportRow';
import SuspensionCard from './components/SuspensionCard';

const QUEUES = {
  reports: { endpointName: 'listReports', Item: ReportRow },
  photos: { endpointName: 'listPendingPhotos', Item: PendingPhotoCard },
  verifications: { endpointName: 'listPendingVerifications', Item: PendingVerificationCard },
  suspensions: { endpointName: 'listSuspensions', Item: SuspensionCard },
};

const ModerationScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const [selectedQueueName, setSelectedQueueName] = useState('reports');

  return (
    <OnlineScreen title={t('moderation.title')} isPadded={false}>
      <View role="tablist" style={styles.tabs}>
        {Object.keys(QUEUES).map((name) => (
          <Chip
            key={name}
            role="tab"
            aria-selected={name === selectedQueueName}
            label={t(`moderation.queues.${name}`)}
            variant={name === selectedQueueName ? 'primary' : 'surface'}
            isLarge={isCompact}
            onPress={() => setSelectedQueueName(name)}
            style={[styles.tab, isCompact && styles.halfWidthTab]}
          />
        ))}
      </View>
      <QueueList key={selectedQueueName} {...QUEUES[selectedQueueName]} />
    </OnlineScreen>
  );
};

export default ModerationScreen;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    tab: { flexGrow: 1 },
    halfWidthTab: { flexBasis: '45%' },
    tabs: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: 6,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.sm,
    },
  });
