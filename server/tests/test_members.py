import json
from uuid import UUID

import pytest

from app.members.blocks import is_blocked_between, may_start_chat
from app.members.service import get_member
from tests.helpers import build_revision, create_profile, get_error, upload_records
from tests.members import (
    build_join_request,
    build_member_details,
    create_member,
    join_community,
)

BERLIN = "post:DE:10"
HAMBURG = "post:DE:20"
GRID_CELL = "grid:583:90"


async def list_memberships(client):
    return (await client.get("/memberships")).json()["memberships"]


async def update_member(member, **overrides):
    path = f"/memberships/{member.profile_id}"
    return await member.client.put(path, json=build_member_details(**overrides))


async def list_nearby_ids(member, *regions):
    return [nearby["id"] for nearby in await member.fetch_json("/nearby", region=regions)]


async def evaluate_rule(context, rule, *members):
    async with context.database.open_transaction() as session:
        return await rule(session, *[await get_member(session, UUID(each.id)) for each in members])


async def test_joining_twice_creates_one_member(family):
    first = await join_community(family)

    second = await join_community(family, first.profile)

    assert second.id == first.id


async def test_another_accounts_profile_cannot_join(family, other_family):
    profile = await create_profile(family)

    response = await other_family.post("/memberships", json=build_join_request(profile))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "overrides",
    [
        {"hasAcceptedRules": False},
        {"displayName": " x "},
        {"displayName": "a\0b"},
        {"displayName": "ab\ud800"},
        {"regions": ["52.5200,13.4050"]},
        {"regions": ["post:DE:10115"]},
    ],
)
async def test_invalid_join_request_is_refused(family, overrides):
    body = json.dumps(build_join_request(await create_profile(family), **overrides))

    response = await family.post(
        "/memberships", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


async def test_newer_details_are_published(app):
    member = await create_member(app)

    response = await update_member(member, displayName="Kim", profileUpdatedAt=2000)

    assert response.json()["displayName"] == "Kim"


async def test_older_details_are_ignored(app):
    member = await create_member(app, displayName="Kim")

    response = await update_member(member, displayName="Stale", profileUpdatedAt=999)

    assert response.json()["displayName"] == "Kim"


async def test_update_does_not_rejoin_after_leaving(app):
    member = await create_member(app)
    await member.leave_community()

    assert get_error(await update_member(member)) == (403, "not_a_member")


async def test_profile_deletion_removes_the_member(app):
    member = await create_member(app)

    await upload_records(member.client, build_revision(member.profile, isDeleted=True))

    assert await list_memberships(member.client) == []


async def test_block_holds_in_both_directions(app, context):
    blocker, blocked = await create_member(app), await create_member(app)

    await blocker.block_member(blocked)

    assert await evaluate_rule(context, is_blocked_between, blocker, blocked)
    assert await evaluate_rule(context, is_blocked_between, blocked, blocker)


async def test_blocked_accounts_other_profile_cannot_start_a_chat(app, context):
    blocker, blocked = await create_member(app), await create_member(app)
    sibling = await join_community(blocked.client)

    await blocker.block_member(blocked)

    assert not await evaluate_rule(context, may_start_chat, sibling, blocker)


async def test_block_does_not_reveal_the_blocked_accounts_other_profile(app, context):
    blocker = await create_member(app, regions=[BERLIN])
    blocked = await create_member(app, regions=[BERLIN])
    sibling = await join_community(blocked.client, regions=[BERLIN])

    await blocker.block_member(blocked)

    assert await evaluate_rule(context, may_start_chat, blocker, sibling)
    assert await list_nearby_ids(blocker, BERLIN) == [sibling.id]


async def test_block_survives_both_members_rejoining(app, context):
    members = [await create_member(app), await create_member(app)]
    await members[0].block_member(members[1])

    for member in members:
        await member.leave_community()
    rejoined = [await join_community(member.client, member.profile) for member in members]

    assert await evaluate_rule(context, is_blocked_between, *rejoined)


async def test_blocked_member_who_left_is_listed_without_details(app):
    blocker, blocked = await create_member(app), await create_member(app)
    await blocker.block_member(blocked)

    await blocked.leave_community()

    [block] = await blocker.fetch_json("/blocks")
    assert (block["memberId"], block["member"]) == (blocked.id, None)


async def test_only_the_blocker_can_lift_a_block(app, context):
    blocker, blocked = await create_member(app), await create_member(app)
    await blocker.block_member(blocked)

    await blocked.send_request("DELETE", f"/blocks/{blocker.id}")
    assert await evaluate_rule(context, is_blocked_between, blocker, blocked)

    await blocker.send_request("DELETE", f"/blocks/{blocked.id}")
    assert not await evaluate_rule(context, is_blocked_between, blocker, blocked)


async def test_nearby_matches_on_either_region(app):
    viewer = await create_member(app, regions=[BERLIN, GRID_CELL])
    by_postcode = await create_member(app, displayName="Ada", regions=[BERLIN])
    by_cell = await create_member(app, displayName="Ben", regions=[HAMBURG, GRID_CELL])
    await create_member(app, regions=[HAMBURG])
    await create_member(app, regions=[])
    await join_community(viewer.client, regions=[BERLIN])

    assert await list_nearby_ids(viewer, BERLIN, GRID_CELL) == [by_postcode.id, by_cell.id]


async def test_nearby_shows_only_the_public_fields(app):
    viewer = await create_member(app, regions=[BERLIN])
    await create_member(app, regions=[BERLIN])

    [member] = await viewer.fetch_json("/nearby", region=BERLIN)

    assert member.keys() == {"id", "displayName", "role", "avatarColor", "publicKey"}


@pytest.mark.parametrize("own_regions", [[], [HAMBURG]])
async def test_nearby_refuses_a_region_that_the_caller_does_not_share(app, own_regions):
    viewer = await create_member(app, regions=own_regions)

    response = await viewer.send_request("GET", "/nearby", {"region": BERLIN})

    assert get_error(response) == (403, "region_not_shared")


async def test_nearby_hides_the_blocker_from_the_blocked_member(app):
    blocker = await create_member(app, regions=[BERLIN])
    blocked = await create_member(app, regions=[BERLIN])

    await blocker.block_member(blocked)

    assert await list_nearby_ids(blocked, BERLIN) == []


async def test_region_changes_are_limited_but_opting_out_is_not(app):
    member = await create_member(app)
    for index in range(20):
        (await update_member(member, regions=[f"grid:1:{index}"])).raise_for_status()

    assert get_error(await update_member(member, regions=[BERLIN])) == (429, "rate_limited")
    assert (await update_member(member, regions=[])).json()["regions"] == []
