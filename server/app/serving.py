from typing import Any

FASTAPI_OPTIONS: dict[str, Any] = {
    # Routes that accept more set their own limit.
    "max_body_size": 64 * 1024,
    "openapi_url": None,
    "telemetry": {"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
}

UVICORN_OPTIONS: dict[str, Any] = {
    # Request URLs can hold single-use tokens.
    "access_log": False,
    # `create_app` applies forwarded headers, and only from `trusted_proxies`.
    "proxy_headers": False,
    "server_header": False,
    "timeout_graceful_shutdown": 10,
    # Longer than a client's or proxy's idle timeout, so that it never reuses a closing connection.
    "timeout_keep_alive": 75,
    "ws_max_size": 4096,
    "ws_per_message_deflate": False,
}
