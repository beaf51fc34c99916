"""A loopback TCP proxy that makes PostgreSQL appear to stop and start."""

import select
import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from sqlalchemy import make_url

BUFFER_SIZE = 65536
POLL_INTERVAL_SECONDS = 0.02


class ConnectionRelay(BaseRequestHandler):
    def handle(self) -> None:
        proxy = self.server
        with suppress(OSError), socket.create_connection(proxy.upstream_address) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while not proxy.is_stopped:
                readable, _, _ = select.select(peers, [], [], POLL_INTERVAL_SECONDS)
                for source in readable:
                    data = source.recv(BUFFER_SIZE)
                    if proxy.stop_marker and proxy.stop_marker in data:
                        proxy.is_stopped = True
                    if not data or proxy.is_stopped:
                        return
                    peers[source].sendall(data)


class DatabaseProxy(ThreadingTCPServer):
    """While `is_stopped`, it closes every connection, open or new.

    Data that contains `stop_marker`, in either direction, is dropped and sets `is_stopped`.
    """

    daemon_threads = True

    def __init__(self, database_url: str) -> None:
        super().__init__(("127.0.0.1", 0), ConnectionRelay)
        url = make_url(database_url)
        self.upstream_address = (url.host, url.port or 5432)
        host, port = self.server_address
        # Without TLS, the proxy can find `stop_marker`.
        proxy_url = url.set(host=host, port=port).update_query_dict({"sslmode": "disable"})
        self.database_url = proxy_url.render_as_string(hide_password=False)
        self.is_stopped = False
        self.stop_marker: bytes | None = None

    def restart(self) -> None:
        self.stop_marker = None
        self.is_stopped = False


@contextmanager
def run_database_proxy(database_url: str) -> Iterator[DatabaseProxy]:
    with DatabaseProxy(database_url) as proxy:
        Thread(target=proxy.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
