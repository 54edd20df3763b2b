"""The shared live page."""

from flask import Blueprint

blueprint = Blueprint("live_page", __name__)
