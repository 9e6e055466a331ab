from fastapi import APIRouter, Response

from app.auth.dependencies import CurrentPrincipal
from app.auth.errors import InvalidTokenError
from app.context import Context, Transaction
from app.errors import ErrorResponse, InvalidRequestError, RateLimitedError, describe_errors
from app.records import keys, service
from app.records.errors import KeyAlreadyRegisteredError, KeyMismatchError, StorageLimitError
from app.records.schemas import (
    AccountKey,
    AccountKeyStatus,
    BatchResult,
    EncryptedRecord,
    KeyRegistration,
    RecordBatch,
    RecordId,
    RecordType,
    WriteResult,
)

router = APIRouter(tags=["records"], responses=describe_errors(InvalidTokenError))
WRITE_ERRORS = describe_errors(KeyMismatchError, StorageLimitError, RateLimitedError)


@router.get("/account/key")
async def get_account_key(principal: CurrentPrincipal, session: Transaction) -> AccountKeyStatus:
    return await keys.read_key_status(session, principal.account_id)


@router.put("/account/key", responses=describe_errors(KeyAlreadyRegisteredError))
async def register_account_key(
    body: KeyRegistration, principal: CurrentPrincipal, session: Transaction
) -> AccountKey:
    return await keys.register_account_key(session, principal.account_id, body)


@router.put("/records", responses=WRITE_ERRORS, response_model_exclude_none=True)
async def put_records(
    body: RecordBatch, principal: CurrentPrincipal, session: Transaction, context: Context
) -> BatchResult:
    results = await service.write_records(session, context, principal.account_id, body.records)
    return BatchResult(results=results)


@router.put(
    "/records/{type}/{id}",
    responses={
        **WRITE_ERRORS,
        409: {
            "model": WriteResult | ErrorResponse,
            "description": "The record was not stored, or `key_version_mismatch`.",
        },
    },
)
async def put_record(
    type: RecordType,
    id: RecordId,
    body: EncryptedRecord,
    response: Response,
    principal: CurrentPrincipal,
    session: Transaction,
    context: Context,
) -> WriteResult:
    if (type, id) != (body.type, body.id):
        raise InvalidRequestError("The path's type and id must equal the body's")
    [result] = await service.write_records(session, context, principal.account_id, [body])
    if result.status != "stored":
        response.status_code = 409
    return result
