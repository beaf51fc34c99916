"""The JSON API that the app calls, and its OpenAPI document."""

import json

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi
from pydantic.alias_generators import to_camel

from app import health
from app.auth.router import router as auth_router
from app.errors import ErrorResponse
from app.live_updates.router import router as live_updates_router
from app.media.router import router as media_router
from app.sync.router import router as sync_router

router = APIRouter(
    generate_unique_id_function=lambda route: to_camel(route.name),
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
)
router.include_router(health.router)
router.include_router(auth_router)
router.include_router(sync_router)
router.include_router(media_router)
router.include_router(live_updates_router)


def render_openapi_document() -> str:
    document = get_openapi(
        title="Harukong API",
        version="1.0.0",
        routes=router.routes,
        separate_input_output_schemas=False,
    )
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"
