from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.tokens import Principal, authenticate_token
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.errors import UnauthorizedError


def get_principal(
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Principal:
    if credentials is None:
        raise UnauthorizedError
    return authenticate_token(session_factory, settings, credentials.credentials)


async def get_client_address(request: Request) -> str:
    """Return the rate limit key of the client: its IPv4 address, or its IPv6 /64 network."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))
    return str(address)


PrincipalDependency = Annotated[Principal, Depends(get_principal)]
ClientAddressDependency = Annotated[str, Depends(get_client_address)]
