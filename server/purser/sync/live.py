"""Tells connected phones that their organisation's sync version changed. Carries no documents."""

import asyncio
import contextlib
import logging
from collections import defaultdict
from collections.abc import Iterator
from uuid import UUID

import anyio
import redis.asyncio
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool

from purser.core.clock import get_current_time
from purser.core.errors import DomainError
from purser.core.redis_client import build_redis_key
from purser.core.schemas import RequestModel
from purser.core.settings import get_settings
from purser.core.tokens import decode_token
from purser.organisations.context import SYNC_CHANNEL, Principal, begin_read

HANDSHAKE_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 2
HEALTH_CHECK_INTERVAL_SECONDS = 30

logger = logging.getLogger(__name__)


class Handshake(RequestModel):
    """The first message. The token is not in the URL, because URLs are logged."""

    access_token: str
    org_id: UUID


class VersionHub:
    """Fans this process's one Redis subscription out to its sockets."""

    def __init__(self) -> None:
        self.queues: dict[UUID, set[asyncio.Queue[int]]] = defaultdict(set)

    @contextlib.contextmanager
    def subscribe(self, org_id: UUID) -> Iterator[asyncio.Queue[int]]:
        queue: asyncio.Queue[int] = asyncio.Queue(maxsize=1)
        self.queues[org_id].add(queue)
        try:
            yield queue
        finally:
            self.queues[org_id].discard(queue)

    def broadcast(self, org_id: UUID, sync_version: int) -> None:
        for queue in self.queues.get(org_id, ()):
            # A slow socket needs only the newest version.
            queue.put_nowait(max(sync_version, queue.get_nowait()) if queue.full() else sync_version)

    async def relay_messages(self) -> None:
        url = get_settings().redis_url
        async with (
            redis.asyncio.Redis.from_url(url, socket_keepalive=True) as client,
            client.pubsub() as pubsub,
        ):
            await pubsub.subscribe(build_redis_key(SYNC_CHANNEL))
            while True:
                message = await pubsub.get_message(True, timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message is None:
                    await pubsub.ping()
                elif message["type"] == "message":
                    org_id, sync_version = message["data"].decode().split()
                    self.broadcast(UUID(org_id), int(sync_version))

    async def run(self) -> None:
        while True:
            try:
                await self.relay_messages()
            except redis.RedisError as error:
                logger.warning("Live updates lost their Redis connection: %r", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)


def read_sync_version(principal: Principal) -> int:
    with begin_read(principal) as context:
        return context.sync_version


async def send_versions(socket: WebSocket, principal: Principal, queue: asyncio.Queue[int]) -> None:
    sync_version = await run_in_threadpool(read_sync_version, principal)
    while True:
        await socket.send_json({"syncVersion": sync_version})
        sent_version = sync_version
        # Several processes publish, so versions can arrive out of order.
        while sync_version <= sent_version:
            sync_version = await queue.get()


async def wait_for_disconnect(socket: WebSocket) -> None:
    while True:
        await socket.receive_text()


async def serve_socket(socket: WebSocket, hub: VersionHub) -> None:
    """Send versions until the client disconnects or its access token expires."""
    await socket.accept()
    try:
        message = await asyncio.wait_for(socket.receive_text(), HANDSHAKE_TIMEOUT_SECONDS)
        handshake = Handshake.model_validate_json(message)
        claims = decode_token("access", handshake.access_token)
        principal = Principal(user_id=UUID(claims["sub"]), org_id=handshake.org_id)
        with hub.subscribe(principal.org_id) as queue:
            with anyio.fail_after(claims["exp"] - get_current_time().timestamp()):
                async with anyio.create_task_group() as tasks:
                    tasks.start_soon(send_versions, socket, principal, queue)
                    await wait_for_disconnect(socket)
    except* WebSocketDisconnect:
        pass
    # KeyError is a binary frame, and ValueError a malformed handshake.
    except* (DomainError, KeyError, ValueError, TimeoutError):
        await socket.close(status.WS_1008_POLICY_VIOLATION)
