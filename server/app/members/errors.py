from app.errors import ApiError


class NotAMemberError(ApiError):
    """profileId is not a profile of this account that has joined the community."""

    status_code = 403
    code = "not_a_member"


class SuspendedError(ApiError):
    """The account is suspended from the community."""

    status_code = 403
    code = "community_suspended"


class RegionNotSharedError(ApiError):
    """region is not one of the regions that the member shares."""

    status_code = 403
    code = "region_not_shared"


class BlockLimitError(ApiError):
    """The profile has the maximum number of blocks."""

    status_code = 422
    code = "block_limit_reached"
