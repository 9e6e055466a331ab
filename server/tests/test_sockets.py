import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.helpers import create_profile, wait_until


async def test_handshake_without_a_valid_token_is_refused(connect_socket):
    with pytest.raises(SocketConnectionError):
        await connect_socket(None)


async def test_upload_notifies_only_the_accounts_sockets(connect_socket, family, other_family):
    other_socket = await connect_socket(other_family.tokens["accessToken"])
    own_socket = await connect_socket(family.tokens["accessToken"])

    await create_profile(family)

    await wait_until(lambda: own_socket.events)
    assert own_socket.events == [("sync:changed", {"revision": 1})]
    assert other_socket.events == []


async def test_socket_is_disconnected_when_its_token_expires(connect_socket, family, clock):
    clock.advance_time(seconds=899.5)

    socket = await connect_socket(family.tokens["accessToken"])

    await wait_until(lambda: not socket.connected)


async def test_sign_out_disconnects_the_devices_socket(connect_socket, family):
    socket = await connect_socket(family.tokens["accessToken"])

    await family.post("/auth/sign-out")

    await wait_until(lambda: not socket.connected)
