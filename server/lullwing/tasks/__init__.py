"""Celery tasks. Each takes ids, is idempotent, and commits its own transaction."""
