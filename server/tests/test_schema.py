import pytest
from alembic import command
from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from app.api import render_openapi_document
from app.cli import OPENAPI_PATH
from app.database import create_alembic_config
from app.main import create_app
from app.sync.record_types import RECORD_TYPES_BY_NAME
from app.sync.schemas import RecordBatch
from dev.server.databases import create_temporary_database


def test_migrations_match_the_models(settings):
    command.check(create_alembic_config(settings.database_url))


def test_migrations_can_be_reverted_and_applied_again():
    with create_temporary_database("harukong_test") as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)


def test_committed_openapi_document_is_current():
    assert OPENAPI_PATH.read_text("utf-8") == render_openapi_document()


def test_batch_schema_lists_every_record_type():
    assert set(map(to_camel, RecordBatch.model_fields)) == set(RECORD_TYPES_BY_NAME)


@pytest.mark.parametrize("variable", ["TOKEN_SECRET", "CODE_SECRET"])
def test_refuses_to_start_without_a_secret(monkeypatch, settings, variable):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(settings.media_directory))
    monkeypatch.setenv("TOKEN_SECRET", "t" * 32)
    monkeypatch.setenv("CODE_SECRET", "c" * 32)
    monkeypatch.delenv(variable)

    with pytest.raises(ValidationError, match=variable.lower()):
        create_app()


def test_production_app_has_no_fixture_route(client):
    assert client.post("/dev/centers", json={}).status_code == 404
