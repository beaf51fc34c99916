import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg

from app.database import CONNECT_TIMEOUT_SECONDS
from app.live_updates.notifications import CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30


class ChangeListener:
    """Relays PostgreSQL notifications to the WebSockets of this process."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_profile_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, profile_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set on each change that concerns the profile."""
        event = asyncio.Event()
        events = self._events_by_profile_id.setdefault(str(profile_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_profile_id[str(profile_id)]

    async def run(self) -> None:
        """Listen until cancelled, reconnecting whenever the connection is lost."""
        while True:
            try:
                await self._relay_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while there was no connection are lost, so every device must pull.
            self._set_events(self._events_by_profile_id)
            async for notification in connection.notifies():
                self._set_events([notification.payload])

    def _set_events(self, profile_ids: Iterable[str]) -> None:
        for profile_id in profile_ids:
            for event in self._events_by_profile_id.get(profile_id, ()):
                event.set()
