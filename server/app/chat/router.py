from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentPrincipal
from app.chat import conversations
from app.chat.errors import ChatUnavailableError, ConversationLimitError, SameAccountError
from app.chat.schemas import ConversationRequest, OpenedConversation, Receipt
from app.context import Context, Transaction
from app.errors import InvalidRequestError, describe_errors
from app.members.dependencies import COMMUNITY_ERRORS, CurrentMember
from app.members.errors import NotAMemberError, SuspendedError

router = APIRouter(tags=["chat"], responses=COMMUNITY_ERRORS)


@router.post(
    "/conversations",
    responses=describe_errors(
        NotAMemberError,
        SuspendedError,
        ChatUnavailableError,
        InvalidRequestError,
        SameAccountError,
        ConversationLimitError,
    ),
)
async def open_conversation(
    body: ConversationRequest, member: CurrentMember, session: Transaction, context: Context
) -> OpenedConversation:
    id = await conversations.open_conversation(session, context, member, body.contact_id)
    return OpenedConversation(id=id)


@router.put("/conversations/{id}/receipt", status_code=204)
async def save_receipt(
    id: UUID, body: Receipt, principal: CurrentPrincipal, session: Transaction, context: Context
) -> None:
    await conversations.save_receipt(session, context, principal.account_id, id, body)
