from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from app.auth.sockets import get_socket_principal
from app.chat.messages import send_message
from app.chat.schemas import OutgoingMessage
from app.context import AppContext
from app.errors import ApiError, DatabaseUnavailableError, InvalidRequestError


def build_error_ack(error: ApiError) -> dict[str, object]:
    return {"error": error.build_body().model_dump(by_alias=True, exclude_none=True)}


def register_chat_handlers(context: AppContext) -> None:
    async def handle_send(socket_id: str, *arguments: object) -> dict[str, object]:
        """Acknowledge with `{message: ChatMessage}` or `{error: ErrorResponse}`."""
        try:
            outgoing = OutgoingMessage.model_validate(arguments[0] if arguments else None)
        except ValidationError:
            return build_error_ack(InvalidRequestError())
        principal = await get_socket_principal(context, socket_id)
        try:
            async with context.database.open_transaction() as session:
                message = await send_message(session, context, principal.account_id, outgoing)
        except ApiError as error:
            return build_error_ack(error)
        except OperationalError:
            return build_error_ack(DatabaseUnavailableError())
        return {"message": message.model_dump(mode="json", by_alias=True)}

    context.socket_server.on("message:send", handle_send)
