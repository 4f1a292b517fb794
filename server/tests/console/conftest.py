import pytest

from dev.sandbox.agents import create_test_agent
from tests.support.console import ConsoleBrowser


@pytest.fixture
def browser(app):
    create_test_agent()
    return ConsoleBrowser(app)


@pytest.fixture
def agent_browser(browser):
    browser.sign_in()
    return browser
