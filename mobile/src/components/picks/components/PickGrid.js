import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';

import CommentSheet from '../../feed/components/CommentSheet';
import useSwipeActions from '../../feed/hooks/useSwipeActions';
import AppRefreshControl from '../../layout/AppRefreshControl';
import PickCard from './PickCard';

/** @param {{picks: import('../../../api/generated/schema').Pick[]}} props */
const PickGrid = ({ picks, onRefresh }) => {
  const { submitSwipe } = useSwipeActions({ hasConfirmation: true });
  const [commentProfile, setCommentProfile] = useState(null);

  return (
    <>
      <ScrollView
        refreshControl={<AppRefreshControl onRefresh={onRefresh} />}
        contentContainerStyle={styles.grid}
      >
        {picks.map((pick) => (
          <Animated.View
            key={pick.userId}
            layout={LinearTransition}
            exiting={FadeOut.duration(160)}
            style={styles.cell}
          >
            <PickCard
              pick={pick}
              onSwipe={(action) => submitSwipe(pick, action)}
              onComment={() => setCommentProfile(pick)}
            />
          </Animated.View>
        ))}
      </ScrollView>
      <CommentSheet
        profile={commentProfile}
        onSubmit={submitSwipe}
        onClose={() => setCommentProfile(null)}
      />
    </>
  );
};

export default PickGrid;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 14, paddingBottom: 14 },
  cell: { width: '50%', padding: 6 },
});
