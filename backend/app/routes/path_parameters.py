"""The ids in route paths, which are camelCase like the JSON fields."""

from typing import Annotated
from uuid import UUID

from fastapi import Path

AttemptId = Annotated[UUID, Path(alias="attemptId")]
CallId = Annotated[UUID, Path(alias="callId")]
ConversationId = Annotated[UUID, Path(alias="conversationId")]
MatchId = Annotated[UUID, Path(alias="matchId")]
MessageId = Annotated[UUID, Path(alias="messageId")]
NoticeId = Annotated[UUID, Path(alias="noticeId")]
PhotoId = Annotated[UUID, Path(alias="photoId")]
ReportId = Annotated[UUID, Path(alias="reportId")]
UserId = Annotated[UUID, Path(alias="userId")]
