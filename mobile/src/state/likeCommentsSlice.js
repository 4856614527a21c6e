import { createSlice } from '@reduxjs/toolkit';

/** Comments of likes that could not be sent. The next like for that member sends its comment. */
export const likeCommentsSlice = createSlice({
  name: 'likeComments',
  initialState: { byUserId: {} },
  reducers: {
    saveLikeComment: (state, { payload: { userId, comment } }) => {
      // Reinserting the key keeps the comments in the order of their last edit.
      delete state.byUserId[userId];
      if (comment) state.byUserId[userId] = comment;
    },
    removeLikeComment: (state, { payload: userId }) => {
      delete state.byUserId[userId];
    },
  },
  selectors: {
    selectLikeComment: (state, userId) => state.byUserId[userId] ?? '',
  },
});

export const { removeLikeComment, saveLikeComment } = likeCommentsSlice.actions;
export const { selectLikeComment } = likeCommentsSlice.selectors;
