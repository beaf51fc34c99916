import pytest
from fastapi.testclient import TestClient

from app.main import create_app
from dev.server.fixtures import CenterLogin
from dev.server.jobs import InlineJobQueue
from tests.centers.browser import PUBLIC_URL, Browser


@pytest.fixture(scope="package")
def site(app, settings):
    """An application with the production defaults of the center's pages, and inline jobs."""
    defaults = {
        "https_only": True,
        "frame_ancestors": [],
        "auth_redirect_uris": ["learnapp://auth"],
    }
    job_queue = InlineJobQueue(settings, app.state.session_factory, PUBLIC_URL)
    application = create_app(settings.model_copy(update=defaults), job_queue)
    with TestClient(application):
        yield application


@pytest.fixture
def list_mail(site):
    return site.state.job_queue.list_mail


@pytest.fixture
def guest(site):
    return Browser(site)


@pytest.fixture
def open_signed_in_browser(site):
    def open_browser(login: CenterLogin) -> Browser:
        browser = Browser(site)
        assert browser.sign_in(login).status_code == 303
        return browser

    return open_browser


@pytest.fixture
def member(open_signed_in_browser, login):
    """A browser that is signed in to the account of `teacher`."""
    return open_signed_in_browser(login)
