import pytest

from app.config import KIBIBYTE, MEBIBYTE
from app.services.pagination import MAX_PAGE_SIZE
from tests.support.openapi import OPERATIONS
from tests.support.strategies import KNOWN_ID

CHUNK_BYTES = 64 * KIBIBYTE
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FILE_PART_HEADER = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
)
PAGED_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if any(item["name"] == "limit" for item in operation.definition.get("parameters", []))
]


class CountingBody:
    """A streamed body of 100 MiB that counts the bytes that the server reads."""

    def __init__(self):
        self.read_bytes = 0

    async def __aiter__(self):
        yield FILE_PART_HEADER
        while self.read_bytes < 100 * MEBIBYTE:
            self.read_bytes += CHUNK_BYTES
            yield bytes(CHUNK_BYTES)


async def test_body_declared_too_large_is_refused_unread(client):
    body = CountingBody()

    response = await client.post(
        "/auth/phone/code", content=body, headers={"Content-Length": str(100 * MEBIBYTE)}
    )

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert body.read_bytes == 0


@pytest.mark.parametrize(("path", "max_bytes"), [("/likes", MEBIBYTE), ("/photos", 16 * MEBIBYTE)])
async def test_chunked_body_is_read_only_up_to_the_route_limit(create_member, path, max_bytes):
    member = await create_member()
    body = CountingBody()

    response = await member.post(path, content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert body.read_bytes < max_bytes


async def test_oversized_socket_payload_closes_the_socket(create_member, connect_socket, settings):
    socket = await connect_socket(await create_member())

    await socket.emit("message:send", {"text": "a" * settings.max_socket_payload_bytes})

    assert await socket.wait_for_event("disconnect")


@pytest.mark.parametrize("operation", PAGED_OPERATIONS, ids=str)
async def test_page_size_is_bounded(create_member, operation):
    moderator = await create_member(role="moderator")
    path = operation.path.format(conversationId=KNOWN_ID)

    response = await moderator.get(path, params={"limit": MAX_PAGE_SIZE + 1})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["limit"])
