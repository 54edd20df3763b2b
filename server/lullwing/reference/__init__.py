"""Bundled reference data: airports and location names."""
