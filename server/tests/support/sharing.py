"""Requests for share links and their pages."""

from urllib.parse import urlsplit

from markupsafe import Markup

from tests.support.flights import read_json


def share_flight(client, flight_url):
    """Return the path of the flight's live page."""
    return urlsplit(read_json(client.post(f"{flight_url}/share"))["url"]).path


def get_page_text(client, page_path):
    return Markup(client.get(page_path).text.replace("<", " <")).striptags()
