from uuid import UUID

from pydantic import Field

from app.chat.schemas import ChatMessage, ConversationView
from app.records.schemas import EncryptedRecord
from app.schemas import Schema


class SyncPage(Schema):
    records: list[EncryptedRecord]
    conversations: list[ConversationView] = Field(
        description="All of the account's conversations, whatever `since`: a missing one has ended"
    )
    messages: list[ChatMessage]
    revision: int = Field(description="The `since` of the next request")
    latest_revision: int = Field(description="More pages follow while `revision` is below this")
    sync_epoch: UUID
    key_version: int
    server_time: int = Field(description="Epoch milliseconds")
