import { createSlice } from '@reduxjs/toolkit';

/** Comments of likes that could not be sent. The next like for that member sends its comment. */
export const likeCommentsSlice = createSlice({
  name: 'likeComments',
  initialState: { byUserId: {} },
  reducers: {
    likeCommentSaved: (state, { payload: { userId, comment } }) => {
      if (comment) state.byUserId[userId] = comment;
      else delete state.byUserId[userId];
    },
    likeCommentRemoved: (state, { payload: userId }) => {
      delete state.byUserId[userId];
    },
  },
  selectors: {
    selectLikeComment: (state, userId) => state.byUserId[userId] ?? '',
  },
});

export const { likeCommentRemoved, likeCommentSaved } = likeCommentsSlice.actions;
export const { selectLikeComment } = likeCommentsSlice.selectors;
